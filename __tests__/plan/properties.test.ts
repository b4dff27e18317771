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
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(2), editChoiceArbitrary), {
    minLength: 10,
    maxLength: 25,
  });
  fc.assert(
    fc.property(stepsArbitrary, (choices) => {
      let previousPlan = INITIAL_PLAN;
      let today = START_DATE;
      for (const [elapsedDays, choice] of choices) {
        today = addDaysToKey(today, elapsedDays);
        const advancedPlan = advancePlan(previousPlan, today);
        const edit = resolveEdit(choice, {
          plan: advancedPlan,
          today,
          classId: 2,
          createId: randomUUID,
        });
        const operation = { id: randomUUID(), planId: previousPlan.id, today, edit };
        const editedPlan = applyPlanOperation(previousPlan, operation);
        checkStep({ previousPlan, advancedPlan, editedPlan, operation });
        previousPlan = editedPlan;
      }
    }),
  );
}

function listClassSessionIds(plan) {
  return plan.sessions.filter(({ status }) => status !== 'skipped').map(({ id }) => id);
}

/** Returns, in the order of `plan`, the ids of the sessions whose date differs in `otherPlan`. */
function listMovedIds(plan, otherPlan) {
  const otherDates = new Map(
    otherPlan.sessions.map(({ id, scheduledDate }) => [id, scheduledDate]),
  );
  return plan.sessions
    .filter(({ id, scheduledDate }) => otherDates.has(id) && otherDates.get(id) !== scheduledDate)
    .map(({ id }) => id);
}

it('loses and duplicates no session', () => {
  assertForEachStep(({ previousPlan, editedPlan, operation: { edit } }) => {
    const retainedIds = listClassSessionIds(previousPlan).filter(
      (id) => edit.kind !== 'remove' || id !== edit.sessionId,
    );
    expect(listClassSessionIds(editedPlan).sort()).toEqual(
      [...retainedIds, ...listAddedIds(edit)].sort(),
    );
  });
});

it('keeps every session inside the plan’s dates', () => {
  assertForEachStep(({ editedPlan: { sessions, startDate, endDate } }) => {
    expect(
      sessions.filter(({ scheduledDate }) => scheduledDate < startDate || scheduledDate > endDate),
    ).toEqual([]);
  });
});

it('keeps the order of the sessions that a carry-over moves', () => {
  assertForEachStep(({ previousPlan, advancedPlan }) => {
    expect(listMovedIds(advancedPlan, previousPlan)).toEqual(
      listMovedIds(previousPlan, advancedPlan),
    );
  });
});

it('keeps the order of the sessions that an edit moves', () => {
  assertForEachStep(({ advancedPlan, editedPlan }) => {
    expect(listMovedIds(editedPlan, advancedPlan)).toEqual(listMovedIds(advancedPlan, editedPlan));
  });
});

it('gives the same plan when an operation is applied twice', () => {
  assertForEachStep(({ editedPlan, operation }) => {
    expect(applyPlanOperation(editedPlan, operation)).toEqual(editedPlan);
  });
});
