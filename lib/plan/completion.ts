import type { Plan, WorkoutLog } from '@/lib/api/generated';
import { clampDate, type DateKey } from '@/lib/dates/date-key';
import { listPendingOnDate, listPendingSessions, upsertSessions } from '@/lib/plan/sessions';

type FinishedClass = { classId: number; startedFromSessionId?: string; today: DateKey };

/** Returns the id of the session that a finished class completes, if there is one. */
export function findSessionToComplete(plan: Plan, finished: FinishedClass): string | undefined {
  const { classId, startedFromSessionId, today } = finished;
  const status = plan.sessions.find(({ id }) => id === startedFromSessionId)?.status;
  if (status === 'pending') return startedFromSessionId;
  // The class of a skipped record is pending on a later date.
  const candidates =
    status === 'skipped' ? listPendingSessions(plan) : listPendingOnDate(plan, today);
  return candidates.find((session) => session.classId === classId)?.id;
}

/** Shows what the server does to the plan when it stores `log`. */
export function completeSession(plan: Plan, log: WorkoutLog): Plan {
  const session = plan.sessions.find(({ id }) => id === log.sessionId);
  if (session?.status !== 'pending' && session?.status !== 'missed') return plan;
  const scheduledDate = clampDate(log.date, plan.startDate, plan.endDate);
  return upsertSessions(plan, [
    { ...session, status: 'done', classId: log.classId, scheduledDate },
  ]);
}
