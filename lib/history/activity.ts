import { daysInWeek } from 'date-fns/constants';

import type { ClassItem, WorkoutLog } from '@/lib/api/generated';
import { addDaysToKey, getWeekStart, type DateKey } from '@/lib/dates/date-key';

export const CHART_WEEK_COUNT = 8;

export type CompletedClass = WorkoutLog & { classItem: ClassItem };
/** A formatted figure with its caption. */
export type Stat = { value: string; unit?: string; label: string };

export type Activity = { classCount: number; minutes: number };
export type WeekActivity = Activity & { startDate: DateKey };

/** Returns each log once, with its class, newest first. */
export function listCompletedClasses(logs: WorkoutLog[], classes: ClassItem[]): CompletedClass[] {
  const classesById = new Map(classes.map((classItem) => [classItem.id, classItem]));
  const logsById = new Map(logs.map((log) => [log.id, log]));
  return [...logsById.values()]
    .flatMap((log) => {
      const classItem = classesById.get(log.classId);
      return classItem ? [{ ...log, classItem }] : [];
    })
    .sort(
      (first, second) =>
        Date.parse(second.date) - Date.parse(first.date) ||
        Date.parse(second.completedAt) - Date.parse(first.completedAt),
    );
}

export function sumActivity(activities: Activity[]): Activity {
  return {
    classCount: activities.reduce((total, { classCount }) => total + classCount, 0),
    minutes: activities.reduce((total, { minutes }) => total + minutes, 0),
  };
}

/** Returns the weeks up to that of `today`, oldest first. A class counts at its full duration. */
export function listWeeklyActivity(
  completedClasses: CompletedClass[],
  today: DateKey,
  weekStartsOn: number,
): WeekActivity[] {
  const currentWeekStart = getWeekStart(today, weekStartsOn);
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const startDate = addDaysToKey(currentWeekStart, (index + 1 - CHART_WEEK_COUNT) * daysInWeek);
    const nextStartDate = addDaysToKey(startDate, daysInWeek);
    const activities = completedClasses
      .filter(({ date }) => date >= startDate && date < nextStartDate)
      .map(({ classItem }) => ({ classCount: 1, minutes: classItem.durationMin }));
    return { startDate, ...sumActivity(activities) };
  });
}
