import { daysInWeek } from 'date-fns/constants';

import type { WeekStreak } from '@/lib/api/generated';
import { addDaysToKey, getWeekStart, type DateKey } from '@/lib/dates/date-key';

export type CurrentStreak = { weekCount: number; startDate: DateKey };

type StreakInput = {
  workoutDates: DateKey[];
  /** The server's value, which covers earlier dates than `workoutDates`. */
  latestStreak: WeekStreak | null;
  today: DateKey;
  weekStartsOn: number;
};

/** Counts consecutive weeks with a workout. The unfinished current week never breaks a streak. */
export function getCurrentStreak(input: StreakInput): CurrentStreak {
  const { workoutDates, latestStreak, today, weekStartsOn } = input;
  const loggedWeeks = new Set(workoutDates.map((date) => getWeekStart(date, weekStartsOn)));
  const hasWorkout = (week: DateKey): boolean =>
    loggedWeeks.has(week) ||
    (latestStreak !== null && week >= latestStreak.firstWeek && week <= latestStreak.lastWeek);

  let startDate = getWeekStart(today, weekStartsOn);
  let weekCount = hasWorkout(startDate) ? 1 : 0;
  while (hasWorkout(addDaysToKey(startDate, -daysInWeek))) {
    startDate = addDaysToKey(startDate, -daysInWeek);
    weekCount += 1;
  }
  return { weekCount, startDate };
}
