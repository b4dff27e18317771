import { getCurrentStreak } from '@/lib/history/streak';

function countWeeks(workoutDates, overrides = {}) {
  return getCurrentStreak({
    workoutDates,
    latestStreak: null,
    today: '2027-01-13',
    weekStartsOn: 1,
    ...overrides,
  }).weekCount;
}

it('counts consecutive weeks with a workout', () => {
  expect(countWeeks(['2027-01-11', '2027-01-10', '2026-12-20'])).toBe(2);
});

it('keeps the streak while the current week has no workout yet', () => {
  expect(countWeeks(['2027-01-05'])).toBe(1);
});

it('ends after a whole week without a workout', () => {
  expect(countWeeks(['2027-01-03'])).toBe(0);
});

it('follows the first day of the week', () => {
  expect(countWeeks(['2027-01-11', '2027-01-10'], { weekStartsOn: 0 })).toBe(1);
});

it('continues the server’s streak with unsent workouts', () => {
  const latestStreak = { firstWeek: '2026-01-05', lastWeek: '2027-01-04' };
  expect(countWeeks(['2027-01-12'], { latestStreak })).toBe(54);
});
