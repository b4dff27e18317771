import type { Plan, PlannedSession, SessionOrigin } from '@/lib/api/generated';
import { getLatestDate, type DateKey } from '@/lib/dates/date-key';
import { advancePlan, insertWithShift, reschedulePlan, type Schedule } from '@/lib/plan/scheduling';
import {
  findPendingSession,
  listPendingSessions,
  removeSessions,
  upsertSessions,
} from '@/lib/plan/sessions';

const MAX_APPLIED_OPERATION_IDS = 100;

type NewSession = Pick<PlannedSession, 'id' | 'classId'>;

export type ProgramStart = 'nextTrainingDay' | 'afterCurrentClasses';

type SessionEdit = { sessionId: string } & (
  | { kind: 'skip'; date: DateKey; skippedRecordId: string }
  | { kind: 'move'; date: DateKey }
  | { kind: 'swap'; classId: number }
  | { kind: 'remove' }
);

export type PlanEdit =
  | SessionEdit
  | { kind: 'advance' }
  | { kind: 'reschedule'; schedule: Schedule }
  | { kind: 'addClass'; session: NewSession; date: DateKey }
  | { kind: 'addProgram'; sessions: NewSession[]; start: ProgramStart };

/** An edit with everything needed to apply it again, to a newer revision, on a later day. */
export type PlanOperation = { id: string; planId: string; today: DateKey; edit: PlanEdit };

function createSession(
  plan: Plan,
  session: NewSession,
  scheduledDate: DateKey,
  origin: SessionOrigin,
): PlannedSession {
  return { ...session, scheduledDate, origin, time: plan.preferredTime, status: 'pending' };
}

function applySessionEdit(plan: Plan, edit: SessionEdit): Plan {
  const session = findPendingSession(plan, edit.sessionId);
  if (!session) return plan;
  switch (edit.kind) {
    case 'skip': {
      // Another device has already taken the session off that date.
      if (session.scheduledDate !== edit.date) return plan;
      const record: PlannedSession = { ...session, id: edit.skippedRecordId, status: 'skipped' };
      return insertWithShift(upsertSessions(plan, [record]), [session], edit.date);
    }
    case 'move':
      return upsertSessions(plan, [{ ...session, scheduledDate: edit.date }]);
    case 'swap':
      return {
        ...plan,
        sessions: plan.sessions.map((other) =>
          other === session ? { ...session, classId: edit.classId, origin: 'manual' } : other,
        ),
      };
    case 'remove':
      return removeSessions(plan, [session]);
  }
}

export function applyPlanEdit(plan: Plan, edit: PlanEdit, today: DateKey): Plan {
  if (plan.status !== 'active') return plan;
  switch (edit.kind) {
    case 'advance':
      return plan;
    case 'reschedule':
      return reschedulePlan(plan, edit.schedule, today);
    case 'addClass':
      return upsertSessions(plan, [createSession(plan, edit.session, edit.date, 'manual')]);
    case 'addProgram': {
      const pendingDates = listPendingSessions(plan).map(({ scheduledDate }) => scheduledDate);
      const date = edit.start === 'nextTrainingDay' ? today : getLatestDate(today, ...pendingDates);
      const sessions = edit.sessions.map((session) =>
        createSession(plan, session, date, 'program'),
      );
      return insertWithShift(plan, sessions, date);
    }
    default:
      return applySessionEdit(plan, edit);
  }
}

/**
 * Advances the plan to the operation's day, as it was displayed then, and applies the edit.
 * Returns `plan` itself if the operation is already applied or targets another plan.
 */
export function applyPlanOperation(plan: Plan, operation: PlanOperation): Plan {
  const { id, planId, today, edit } = operation;
  if (planId !== plan.id || plan.appliedOperationIds.includes(id)) return plan;
  return {
    ...applyPlanEdit(advancePlan(plan, today), edit, today),
    appliedOperationIds: [...plan.appliedOperationIds, id].slice(-MAX_APPLIED_OPERATION_IDS),
  };
}
