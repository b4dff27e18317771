import { buildPlan, buildSession } from '@/__tests__/support/builders';
import { applyPlanEdit, applyPlanOperation } from '@/lib/plan/edits';
import { advancePlan } from '@/lib/plan/scheduling';
import { isInEditableWindow } from '@/lib/plan/validation';

const MONDAY = '2027-01-11';
const WEEK = [
  buildSession('a', MONDAY),
  buildSession('b', '2027-01-13'),
  buildSession('c', '2027-01-15'),
];
const PLAN = buildPlan(WEEK);
const SKIP_A = { kind: 'skip', sessionId: 'a', date: MONDAY, skippedRecordId: 'record' };

/** Describes each pending session as "<id> <MM-DD>". */
function describePendingSessions(plan) {
  return plan.sessions
    .filter(({ status }) => status === 'pending')
    .map(({ id, scheduledDate }) => `${id} ${scheduledDate.slice(5)}`);
}

describe('Not today', () => {
  it('leaves a skipped record on the date', () => {
    expect(applyPlanEdit(PLAN, SKIP_A, MONDAY).sessions[0]).toEqual(
      buildSession('record', MONDAY, { status: 'skipped' }),
    );
  });

  it('shifts the session and the following ones by one training day', () => {
    expect(describePendingSessions(applyPlanEdit(PLAN, SKIP_A, MONDAY))).toEqual([
      'a 01-13',
      'b 01-15',
      'c 01-18',
    ]);
  });

  it('stops shifting at the first free training day', () => {
    const plan = buildPlan([WEEK[0], WEEK[2]]);
    expect(describePendingSessions(applyPlanEdit(plan, SKIP_A, MONDAY))).toEqual([
      'a 01-13',
      'c 01-15',
    ]);
  });

  it('moves stacked sessions together', () => {
    const plan = buildPlan([WEEK[0], WEEK[1], buildSession('stacked', '2027-01-13')]);
    expect(describePendingSessions(applyPlanEdit(plan, SKIP_A, MONDAY))).toEqual([
      'a 01-13',
      'b 01-15',
      'stacked 01-15',
    ]);
  });

  it('leaves a session that is not on a training day', () => {
    const plan = buildPlan([WEEK[0], buildSession('tuesday', '2027-01-12')]);
    expect(describePendingSessions(applyPlanEdit(plan, SKIP_A, MONDAY))).toEqual([
      'tuesday 01-12',
      'a 01-13',
    ]);
  });

  it('extends endDate to cover the last session', () => {
    const plan = buildPlan([buildSession('a', PLAN.endDate)]);
    expect(applyPlanEdit(plan, { ...SKIP_A, date: PLAN.endDate }, PLAN.endDate).endDate).toBe(
      '2027-03-03',
    );
  });

  it('shifts once when two devices skip the same session', () => {
    const skipped = applyPlanEdit(PLAN, SKIP_A, MONDAY);
    expect(applyPlanEdit(skipped, { ...SKIP_A, skippedRecordId: 'second' }, MONDAY)).toBe(skipped);
  });
});

describe('carry-over', () => {
  it('gives overdue sessions one training day each, oldest first, from today', () => {
    expect(describePendingSessions(advancePlan(PLAN, '2027-01-15'))).toEqual([
      'a 01-15',
      'b 01-18',
      'c 01-20',
    ]);
  });

  it('waits for the next training day on a rest day', () => {
    expect(describePendingSessions(advancePlan(PLAN, '2027-01-12'))[0]).toBe('a 01-13');
  });

  it('returns the same plan when nothing is overdue', () => {
    expect(advancePlan(PLAN, MONDAY)).toBe(PLAN);
  });
});

describe('completion', () => {
  it('is still active on endDate', () => {
    expect(advancePlan(PLAN, '2027-03-01').status).toBe('active');
  });

  it('marks pending sessions as missed after endDate, instead of carrying them over', () => {
    const sessions = WEEK.map((session) => ({ ...session, status: 'missed' }));
    expect(advancePlan(PLAN, '2027-03-02')).toEqual({ ...PLAN, status: 'completed', sessions });
  });

  it('ignores edits to a completed plan', () => {
    const completed = advancePlan(PLAN, '2027-03-02');
    const edit = { kind: 'addClass', session: { id: 'new', classId: 2 }, date: '2027-03-02' };
    expect(applyPlanEdit(completed, edit, '2027-03-02')).toBe(completed);
  });
});

describe('Edit schedule', () => {
  function rescheduleTo(trainingDays, plan = PLAN) {
    return applyPlanEdit(
      plan,
      { kind: 'reschedule', schedule: { trainingDays, preferredTime: '07:00' } },
      MONDAY,
    );
  }

  it('reassigns the sessions after today, in order', () => {
    expect(describePendingSessions(rescheduleTo([2, 6]))).toEqual([
      'a 01-11',
      'b 01-12',
      'c 01-16',
    ]);
  });

  it('gives today’s session the new time', () => {
    expect(rescheduleTo([2, 6]).sessions[0].time).toBe('07:00');
  });

  it('reverts an extension that the new days make unnecessary', () => {
    expect(rescheduleTo([2], { ...PLAN, endDate: '2027-06-01' }).endDate).toBe(PLAN.endDate);
  });

  it('leaves done sessions unchanged', () => {
    const done = buildSession('done', '2027-01-08', { status: 'done' });
    expect(rescheduleTo([2], buildPlan([done, ...WEEK])).sessions[0]).toEqual(done);
  });

  it('keeps moved sessions on their dates when only the time changes', () => {
    const plan = buildPlan([buildSession('moved', '2027-01-16')]);
    expect(describePendingSessions(rescheduleTo([5, 3, 1], plan))).toEqual(['moved 01-16']);
  });
});

describe('Add program', () => {
  const sessions = [
    { id: 'x', classId: 2 },
    { id: 'y', classId: 3 },
  ];

  it('starts after today and shifts the rest behind it', () => {
    const plan = applyPlanEdit(
      PLAN,
      { kind: 'addProgram', sessions, start: 'nextTrainingDay' },
      MONDAY,
    );
    expect(describePendingSessions(plan)).toEqual([
      'a 01-11',
      'x 01-13',
      'y 01-15',
      'b 01-18',
      'c 01-20',
    ]);
  });

  it('can follow the current classes', () => {
    const plan = applyPlanEdit(
      PLAN,
      { kind: 'addProgram', sessions, start: 'afterCurrentClasses' },
      MONDAY,
    );
    expect(describePendingSessions(plan)).toEqual([
      'a 01-11',
      'b 01-13',
      'c 01-15',
      'x 01-18',
      'y 01-20',
    ]);
  });
});

describe('single-session edits', () => {
  it('moves only the chosen session', () => {
    const plan = applyPlanEdit(PLAN, { kind: 'move', sessionId: 'a', date: '2027-01-13' }, MONDAY);
    expect(describePendingSessions(plan)).toEqual(['b 01-13', 'a 01-13', 'c 01-15']);
  });

  it('swaps the class and keeps the date', () => {
    const plan = applyPlanEdit(PLAN, { kind: 'swap', sessionId: 'a', classId: 9 }, MONDAY);
    expect(plan.sessions[0]).toEqual(buildSession('a', MONDAY, { classId: 9, origin: 'manual' }));
  });

  it('removes a session without shifting the others', () => {
    const plan = applyPlanEdit(PLAN, { kind: 'remove', sessionId: 'b' }, MONDAY);
    expect(describePendingSessions(plan)).toEqual(['a 01-11', 'c 01-15']);
  });

  it.each([
    ['2027-01-10', false],
    [MONDAY, true],
    ['2027-03-01', true],
    ['2027-03-02', false],
  ])('accepts %s as a target date: %s', (date, expected) => {
    expect(isInEditableWindow(PLAN, date, MONDAY)).toBe(expected);
  });
});

describe('operations', () => {
  const operation = { id: 'operation', planId: PLAN.id, today: MONDAY, edit: SKIP_A };

  it('ignores an operation for another plan', () => {
    expect(applyPlanOperation(PLAN, { ...operation, planId: 'other' })).toBe(PLAN);
  });

  it.each([SKIP_A, { kind: 'swap', sessionId: 'a', classId: 9 }])(
    'ignores $kind for a session that is already done',
    (edit) => {
      const plan = buildPlan([buildSession('a', MONDAY, { status: 'done' })]);
      expect(applyPlanOperation(plan, { ...operation, edit }).sessions).toEqual(plan.sessions);
    },
  );
});
