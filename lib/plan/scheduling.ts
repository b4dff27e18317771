import { daysInWeek } from 'date-fns/constants';

import type { Plan, PlannedSession } from '@/lib/api/generated';
import { addDaysToKey, getLatestDate, getWeekday, type DateKey } from '@/lib/dates/date-key';
import {
  listPendingOnDate,
  listPendingSessions,
  removeSessions,
  upsertSessions,
} from '@/lib/plan/sessions';

export const PLAN_WEEK_COUNT = 8;

export type Schedule = Pick<Plan, 'trainingDays' | 'preferredTime'>;

/** Returns the plan's first training day after `date`. */
export function getNextTrainingDate(plan: Plan, date: DateKey): DateKey {
  let candidate = getLatestDate(addDaysToKey(date, 1), plan.startDate);
  while (!plan.trainingDays.includes(getWeekday(candidate))) {
    candidate = addDaysToKey(candidate, 1);
  }
  return candidate;
}

/**
 * Puts `sessions` on consecutive training days after `date`, one a day. The pending sessions of
 * each day that is taken move together, in order, to the training days that follow.
 */
export function insertWithShift(plan: Plan, sessions: PlannedSession[], date: DateKey): Plan {
  const remainder = removeSessions(plan, sessions);
  const groupQueue = sessions.map((session) => [session]);
  const moved: PlannedSession[] = [];
  let scheduledDate = date;
  for (let group = groupQueue.shift(); group; group = groupQueue.shift()) {
    scheduledDate = getNextTrainingDate(plan, scheduledDate);
    const displaced = listPendingOnDate(remainder, scheduledDate);
    if (displaced.length > 0) groupQueue.push(displaced);
    for (const session of group) moved.push({ ...session, scheduledDate });
  }
  return upsertSessions(plan, moved);
}

/** Completes the plan if `today` is after its end. Otherwise carries overdue sessions over. */
export function advancePlan(plan: Plan, today: DateKey): Plan {
  if (plan.status !== 'active') return plan;
  const overdue = listPendingSessions(plan).filter(({ scheduledDate }) => scheduledDate < today);
  if (today > plan.endDate) {
    const missed = overdue.map((session): PlannedSession => ({ ...session, status: 'missed' }));
    return { ...upsertSessions(plan, missed), status: 'completed' };
  }
  return overdue.length > 0 ? insertWithShift(plan, overdue, addDaysToKey(today, -1)) : plan;
}

/**
 * Gives every pending session the new time. If the training days changed, it also reassigns the
 * sessions after `today` to them, in order.
 */
export function reschedulePlan(plan: Plan, schedule: Schedule, today: DateKey): Plan {
  const time = schedule.preferredTime;
  const pending = listPendingSessions(plan).map((session) => ({ ...session, time }));
  const future = pending.filter(({ scheduledDate }) => scheduledDate > today);
  const hasSameDays =
    [...plan.trainingDays].sort().join() === [...schedule.trainingDays].sort().join();
  const retimed = upsertSessions({ ...plan, ...schedule }, pending);
  if (hasSameDays) return retimed;
  // More training days can make an earlier extension unnecessary.
  const endDate = getLatestDate(addDaysToKey(plan.startDate, PLAN_WEEK_COUNT * daysInWeek), today);
  return insertWithShift({ ...retimed, endDate }, future, today);
}
