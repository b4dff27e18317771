import { buildClass } from '@/__tests__/support/builders';
import { listCompletedClasses, listWeeklyActivity } from '@/lib/history/activity';
import { rankCoaches } from '@/lib/history/coaches';

const SUNDAY = 0;
const MONDAY = 1;
const classes = [buildClass({ durationMin: 30 })];

function buildLog(date, overrides = {}) {
  const completedAt = `${date}T12:00:00Z`;
  return { id: date, classId: 1, date, completedAt, secondsWatched: 60, ...overrides };
}

function listWeeklyMinutes(dates, weekStartsOn) {
  const logs = dates.map((date) => buildLog(date));
  const weeks = listWeeklyActivity(listCompletedClasses(logs, classes), '2027-01-13', weekStartsOn);
  return weeks.map(({ minutes }) => minutes);
}

describe('listCompletedClasses', () => {
  it('lists a log once when it is both local and on a page', () => {
    const logs = [buildLog('2027-01-04'), buildLog('2027-01-04')];
    expect(listCompletedClasses(logs, classes)).toHaveLength(1);
  });

  it('lists the newest first', () => {
    const logs = [
      buildLog('2027-01-04', { id: 'noon' }),
      buildLog('2027-01-05', { id: 'next-day' }),
      buildLog('2027-01-04', { id: 'evening', completedAt: '2027-01-04T19:00:00Z' }),
    ];
    const ids = listCompletedClasses(logs, classes).map(({ id }) => id);
    expect(ids).toEqual(['next-day', 'evening', 'noon']);
  });
});

describe('listWeeklyActivity', () => {
  it('counts each class at its full duration', () => {
    expect(listWeeklyMinutes(['2027-01-11', '2027-01-12'], MONDAY).at(-1)).toBe(60);
  });

  it.each([
    [MONDAY, [30, 0]],
    [SUNDAY, [0, 30]],
  ])('assigns a Sunday by weekStartsOn %d', (weekStartsOn, expected) => {
    expect(listWeeklyMinutes(['2027-01-10'], weekStartsOn).slice(-2)).toEqual(expected);
  });

  it('covers eight weeks and nothing earlier', () => {
    const minutes = listWeeklyMinutes(['2026-11-22', '2026-11-23'], MONDAY);
    expect(minutes).toEqual([30, 0, 0, 0, 0, 0, 0, 0]);
  });
});

describe('rankCoaches', () => {
  const totals = [
    { coachId: 1, classCount: 2, minutes: 120 },
    { coachId: 2, classCount: 5, minutes: 100 },
  ];

  it('ranks by class count', () => {
    const coaches = rankCoaches(totals, [{ id: 2, displayName: 'Priya Nair' }], classes);
    expect(coaches.map(({ name }) => name)).toEqual(['Priya Nair', 'Amara Okafor']);
  });

  it('lists only the coaches of stored classes when offline', () => {
    expect(rankCoaches(totals, [], classes).map(({ name }) => name)).toEqual(['Amara Okafor']);
  });
});
