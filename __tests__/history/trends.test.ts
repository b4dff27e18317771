import { getMoodTrend, getWaterTrend } from '@/lib/history/trends';

const TODAY = '2027-01-11';

it('covers the seven days that end today', () => {
  const entries = [
    { date: '2027-01-04', score: 1 },
    { date: '2027-01-05', score: 2 },
    { date: TODAY, score: 5 },
  ];
  const values = getMoodTrend(entries, TODAY).days.map(({ value }) => value);
  expect(values).toEqual([2, null, null, null, null, null, 5]);
});

it('averages only the days with water', () => {
  const entries = [
    { date: '2027-01-09', amountMl: 2000 },
    { date: '2027-01-10', amountMl: 1000 },
    { date: TODAY, amountMl: 0 },
  ];
  expect(getWaterTrend(entries, TODAY).average).toBe(1500);
});

it('has no average without entries', () => {
  expect(getMoodTrend([], TODAY).average).toBeNull();
});
