import { daysInWeek } from 'date-fns/constants';

import type { Plan } from '@/lib/api/generated';
import { addDaysToKey, countDaysBetween, getLatestDate, type DateKey } from '@/lib/dates/date-key';

export type PlanProgress = {
  /** From 1. Plan weeks are 7-day periods from `startDate`. */
  weekNumber: number;
  weekCount: number;
  doneCount: number;
  /** Excludes skipped records, whose classes were shifted and not dropped. */
  sessionCount: number;
  /** The share of each plan week's sessions that is done, from 0 to 1. */
  weekFractions: number[];
};

/** Returns the last date to display. A new plan's `endDate` is the day after its eighth week. */
export function getLastPlanDate(plan: Plan): DateKey {
  const sessionDates = plan.sessions.map(({ scheduledDate }) => scheduledDate);
  return getLatestDate(addDaysToKey(plan.endDate, -1), ...sessionDates);
}

export function getPlanWeekIndex(startDate: DateKey, date: DateKey): number {
  return Math.max(0, Math.floor(countDaysBetween(startDate, date) / daysInWeek));
}

export function getPlanProgress(plan: Plan, today: DateKey): PlanProgress {
  const sessions = plan.sessions
    .filter(({ status }) => status !== 'skipped')
    .map(({ status, scheduledDate }) => ({
      isDone: status === 'done',
      weekIndex: getPlanWeekIndex(plan.startDate, scheduledDate),
    }));
  const weekCount = getPlanWeekIndex(plan.startDate, getLastPlanDate(plan)) + 1;
  return {
    weekNumber: Math.min(getPlanWeekIndex(plan.startDate, today) + 1, weekCount),
    weekCount,
    doneCount: sessions.filter(({ isDone }) => isDone).length,
    sessionCount: sessions.length,
    weekFractions: Array.from({ length: weekCount }, (_, index) => {
      const week = sessions.filter(({ weekIndex }) => weekIndex === index);
      return week.filter(({ isDone }) => isDone).length / Math.max(week.length, 1);
    }),
  };
}
