import { buildPlan, buildSession } from '@/__tests__/support/builders';
import { completeSession, findSessionToComplete } from '@/lib/plan/completion';

const today = '2027-01-11';
const plan = buildPlan([
  buildSession('today', today),
  buildSession('friday', '2027-01-15', { classId: 2 }),
]);

it('completes the session that the class was started from', () => {
  expect(findSessionToComplete(plan, { classId: 2, startedFromSessionId: 'friday', today })).toBe(
    'friday',
  );
});

it('otherwise completes today’s session of that class', () => {
  expect(findSessionToComplete(plan, { classId: 1, today })).toBe('today');
});

it('completes no session of another day by itself', () => {
  expect(findSessionToComplete(plan, { classId: 2, today })).toBeUndefined();
});

it('completes the shifted session when the class was started from its skipped record', () => {
  const record = buildSession('record', today, { classId: 2, status: 'skipped' });
  const workout = { classId: 2, startedFromSessionId: 'record', today };
  expect(findSessionToComplete(buildPlan([record, plan.sessions[1]]), workout)).toBe('friday');
});

it('gives the done session the log’s class and date', () => {
  const { sessions } = completeSession(plan, { sessionId: 'friday', classId: 7, date: today });
  expect(sessions[1]).toEqual(buildSession('friday', today, { classId: 7, status: 'done' }));
});
