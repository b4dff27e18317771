import { buildPlan, buildSession } from '@/__tests__/support/builders';
import { completeSession, findSessionToComplete } from '@/lib/plan/completion';
import { getPlanProgress } from '@/lib/plan/progress';
import { listReminderDates } from '@/lib/reminders/reminder-dates';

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
  const finished = { classId: 2, startedFromSessionId: 'record', today };
  expect(findSessionToComplete(buildPlan([record, plan.sessions[1]]), finished)).toBe('friday');
});

it('gives the done session the log’s class and date', () => {
  const { sessions } = completeSession(plan, { sessionId: 'friday', classId: 7, date: today });
  expect(sessions[1]).toEqual(buildSession('friday', today, { classId: 7, status: 'done' }));
});

it('leaves skipped records out of the progress', () => {
  const sessions = [
    buildSession('a', '2027-01-04', { status: 'done' }),
    buildSession('b', '2027-01-06', { status: 'skipped' }),
    ...plan.sessions,
  ];
  expect(getPlanProgress(buildPlan(sessions), today)).toEqual({
    weekNumber: 2,
    weekCount: 8,
    doneCount: 1,
    sessionCount: 3,
    weekFractions: [1, 0, 0, 0, 0, 0, 0, 0],
  });
});

it('sends no evening reminder for a session that was finished in the morning', () => {
  const finished = completeSession(plan, { sessionId: 'today', classId: 1, date: today });
  expect(listReminderDates(finished, new Date(2027, 0, 11, 9))).toEqual(['2027-01-15']);
});

it('sends no reminder whose local time has passed', () => {
  expect(listReminderDates(plan, new Date(2027, 0, 11, 18, 31))).toEqual(['2027-01-15']);
});

it('sends one reminder for stacked sessions', () => {
  const stacked = buildPlan([buildSession('a', today), buildSession('b', today)]);
  expect(listReminderDates(stacked, new Date(2027, 0, 11, 18, 29))).toEqual([today]);
});
