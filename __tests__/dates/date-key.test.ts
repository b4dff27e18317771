import {
  addDaysToKey,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  listCalendarWeeks,
  listDates,
  formatDateKey,
} from '@/lib/dates/date-key';

// `npm run test:app` runs this directory in Los Angeles, Madrid and Auckland.

it.each([
  [0, 0],
  [18, 30],
  [23, 59],
])('uses the local day at %i:%i', (hour, minute) => {
  expect(formatDateKey(new Date(2027, 0, 11, hour, minute))).toBe('2027-01-11');
});

it.each(['2027-03-01', '2027-09-01', '2027-10-25'])(
  'lists 56 distinct dates across a clock change from %s',
  (start) => {
    expect(new Set(listDates(start, 56)).size).toBe(56);
  },
);

it('adds calendar days across a clock change', () => {
  expect(addDaysToKey('2027-10-25', 56)).toBe('2027-12-20');
});

it('counts calendar days across a clock change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-26')).toBe(56);
});

it('numbers Sunday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('starts the week on weekday %i', (weekStartsOn, expected) => {
  expect(getWeekStart('2027-01-10', weekStartsOn)).toBe(expected);
});

it('gives a plan that starts midweek nine calendar weeks', () => {
  expect(listCalendarWeeks('2027-01-06', '2027-03-02', 1)).toHaveLength(9);
});
