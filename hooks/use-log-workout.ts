import { randomUUID } from 'expo-crypto';

import { useQueueOperation } from '@/hooks/use-account';
import { usePlan } from '@/hooks/use-plan';
import type { ClassItem } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';
import { findSessionToComplete } from '@/lib/plan/completion';

type Workout = { classItem: ClassItem; startedFromSessionId?: string; secondsWatched: number };

/** Returns a function that logs a finished class and completes its planned session, if any. */
export function useLogWorkout(): (workout: Workout) => void {
  const plan = usePlan();
  const queueOperation = useQueueOperation();
  return ({ classItem, startedFromSessionId, secondsWatched }) => {
    const finishedClass = { classId: classItem.id, startedFromSessionId, today: getToday() };
    const log = {
      id: randomUUID(),
      classId: classItem.id,
      sessionId: plan && findSessionToComplete(plan, finishedClass),
      date: finishedClass.today,
      completedAt: new Date().toISOString(),
      secondsWatched: Math.round(secondsWatched),
    };
    queueOperation({ type: 'logWorkout', log, classItem });
  };
}
