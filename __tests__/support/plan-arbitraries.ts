import fc from 'fast-check';

import type { Plan } from '@/lib/api/generated';
import { addDaysToKey } from '@/lib/dates/date-key';
import type { PlanEdit } from '@/lib/plan/edits';
import { listPendingSessions } from '@/lib/plan/sessions';

/** Random values from which `resolveEdit` builds an edit that is valid for a given plan. */
export const editChoiceArbitrary = fc.record({
  kind: fc.constantFrom('skip', 'move', 'swap', 'remove', 'reschedule', 'addClass', 'addProgram'),
  sessionIndex: fc.nat(50),
  dayOffset: fc.nat(20),
  trainingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  start: fc.constantFrom('nextTrainingDay', 'afterCurrentClasses'),
});

type Context = { plan: Plan; today: string; classId: number; createId: () => string };

export function resolveEdit(choice, { plan, today, classId, createId }: Context): PlanEdit {
  const { kind, sessionIndex, dayOffset, trainingDays, start } = choice;
  const pendingSessions = listPendingSessions(plan);
  const session = pendingSessions[sessionIndex % pendingSessions.length];
  const date = addDaysToKey(today, dayOffset);
  const createSession = () => ({ id: createId(), classId });

  if (kind === 'reschedule') return { kind, schedule: { trainingDays, preferredTime: '07:00' } };
  if (kind === 'addProgram') return { kind, sessions: [createSession(), createSession()], start };
  if (kind === 'addClass' || !session) return { kind: 'addClass', session: createSession(), date };
  if (kind === 'skip') {
    const skippedRecordId = createId();
    return { kind, sessionId: session.id, date: session.scheduledDate, skippedRecordId };
  }
  return { kind, sessionId: session.id, date, classId };
}

/** Returns the ids of the pending sessions that `edit` creates. */
export function listAddedIds(edit: PlanEdit) {
  if (edit.kind === 'addProgram') return edit.sessions.map(({ id }) => id);
  return edit.kind === 'addClass' ? [edit.session.id] : [];
}
