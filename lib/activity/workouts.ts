import { randomUUID } from 'expo-crypto';

import type { ClassItem, Snapshot } from '@/lib/api/generated';
import { isEntitled } from '@/lib/billing/access';
import { formatDateKey } from '@/lib/dates/date-key';
import { findSessionToComplete } from '@/lib/plan/completion';
import { advancePlan } from '@/lib/plan/scheduling';
import type { Operation } from '@/lib/sync/operations';

export type Workout = {
  classItem: ClassItem;
  startedFromSessionId?: string;
  secondsWatched: number;
};

/** Returns the operations that log a class finished at `now` and complete its planned session. */
export function listWorkoutOperations(data: Snapshot, workout: Workout, now: Date): Operation[] {
  const { classItem, startedFromSessionId, secondsWatched } = workout;
  const classId = classItem.id;
  // A class that runs past midnight counts for the day on which it started.
  const date = formatDateKey(new Date(now.getTime() - secondsWatched * 1000));
  const plan = data.plan && advancePlan(data.plan, date);
  const sessionId =
    plan && findSessionToComplete(plan, { classId, startedFromSessionId, today: date });

  const isPartialReplay =
    secondsWatched < (classItem.durationMin * 60) / 2 &&
    data.workoutLogs.some((log) => log.classId === classId && log.date === date);
  if (isPartialReplay && !sessionId) return [];

  const log = {
    id: randomUUID(),
    classId,
    sessionId,
    date,
    completedAt: now.toISOString(),
    secondsWatched: Math.round(secondsWatched),
  };
  const logOperation: Operation = { type: 'logWorkout', log, classItem };
  if (!plan || plan === data.plan || !sessionId || !isEntitled(data.entitlement))
    return [logOperation];
  // Storing the carry-over first keeps the other sessions on their displayed dates.
  return [
    {
      type: 'editPlan',
      id: randomUUID(),
      planId: plan.id,
      today: date,
      edit: { kind: 'advance' },
      classes: [],
    },
    logOperation,
  ];
}
