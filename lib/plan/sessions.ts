import type { Plan, PlannedSession } from '@/lib/api/generated';
import { getLatestDate, type DateKey } from '@/lib/dates/date-key';

export function listPendingSessions(plan: Plan): PlannedSession[] {
  return plan.sessions.filter(({ status }) => status === 'pending');
}

export function listPendingOnDate(plan: Plan, date: DateKey): PlannedSession[] {
  return listPendingSessions(plan).filter(({ scheduledDate }) => scheduledDate === date);
}

export function findPendingSession(plan: Plan, sessionId: string): PlannedSession | undefined {
  return listPendingSessions(plan).find(({ id }) => id === sessionId);
}

export function removeSessions(plan: Plan, sessions: PlannedSession[]): Plan {
  const removedIds = new Set(sessions.map(({ id }) => id));
  return { ...plan, sessions: plan.sessions.filter(({ id }) => !removedIds.has(id)) };
}

/**
 * Adds `changed` to the plan, replacing sessions with the same ids. Sessions stay sorted by date,
 * with `changed` last on their dates, and `endDate` grows to cover the last one.
 */
export function upsertSessions(plan: Plan, changed: PlannedSession[]): Plan {
  const sessions = [...removeSessions(plan, changed).sessions, ...changed];
  const dates = [...new Set(sessions.map(({ scheduledDate }) => scheduledDate))].sort();
  return {
    ...plan,
    sessions: dates.flatMap((date) =>
      sessions.filter(({ scheduledDate }) => scheduledDate === date),
    ),
    endDate: getLatestDate(plan.endDate, ...dates),
  };
}
