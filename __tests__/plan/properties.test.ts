import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildPlan, buildSession } from '@/__tests__/support/builders';
import {
  editChoiceArbitrary,
  listAddedIds,
  resolveEdit,
} from '@/__tests__/support/plan-arbitraries';
import { addDaysToKey, getWeekday, listDates } from '@/lib/dates/date-key';
import { applyPlanOperation } from '@/lib/plan/edits';
import { advancePlan } from '@/lib/plan/scheduling';

const START_DATE = '2027-03-01';
const INITIAL_PLAN = buildPlan(
  listDates(START_DATE, 56)
    .filter((date) => [1, 3, 5].includes(getWeekday(date)))
    .map((date) => buildSession(`session ${date}`, date)),
  { startDate: START_DATE },
);

/** Applies random operations over passing days, and calls `checkStep` after each one. */
function assertForEachStep(checkStep) {
  const steps = fc.array(fc.tuple(fc.nat(2), editChoiceArbitrary), {
    minLength: 10,
    maxLength: 25,
  });
  fc.assert(
    fc.property(steps, (choices) => {
      let before = INITIAL_PLAN;
      let today = START_DATE;
      for (const [elapsedDays, choice] of choices) {
        today = addDaysToKey(today, elapsedDays);
        const advanced = advancePlan(before, today);
        const edit = resolveEdit(choice, {
          plan: advanced,
          today,
          classId: 2,
          createId: randomUUID,
        });
        const operation = { id: randomUUID(), planId: before.id, today, edit };
        const after = applyPlanOperation(before, operation);
        checkStep({ before, advanced, after, operation });
        before = after;
      }
    }),
  );
}

function listClassSessionIds(plan) {
  return plan.sessions.filter(({ status }) => status !== 'skipped').map(({ id }) => id);
}

/** Returns, in the order of `plan`, the ids of the sessions whose date differs in `other`. */
function listMovedIds(plan, other) {
  const otherDates = new Map(other.sessions.map(({ id, scheduledDate }) => [id, scheduledDate]));
  return plan.sessions
    .filter(({ id, scheduledDate }) => otherDates.has(id) && otherDates.get(id) !== scheduledDate)
    .map(({ id }) => id);
}

it('loses and duplicates no session', () => {
  assertForEachStep(({ before, after, operation: { edit } }) => {
    const retainedIds = listClassSessionIds(before).filter(
      (id) => edit.kind !== 'remove' || id !== edit.sessionId,
    );
    expect(listClassSessionIds(after).sort()).toEqual(
      [...retainedIds, ...listAddedIds(edit)].sort(),
    );
  });
});

it('keeps every session inside the plan’s dates', () => {
  assertForEachStep(({ after: { sessions, startDate, endDate } }) => {
    expect(
      sessions.filter(({ scheduledDate }) => scheduledDate < startDate || scheduledDate > endDate),
    ).toEqual([]);
  });
});

it('keeps the order of the sessions that a carry-over moves', () => {
  assertForEachStep(({ before, advanced }) => {
    expect(listMovedIds(advanced, before)).toEqual(listMovedIds(before, advanced));
  });
});

it('keeps the order of the sessions that an edit moves', () => {
  assertForEachStep(({ advanced, after }) => {
    expect(listMovedIds(after, advanced)).toEqual(listMovedIds(advanced, after));
  });
});

it('gives the same plan when an operation is applied twice', () => {
  assertForEachStep(({ after, operation }) => {
    expect(applyPlanOperation(after, operation)).toEqual(after);
  });
});
