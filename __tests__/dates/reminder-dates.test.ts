import { buildPlan, buildSession } from '@/__tests__/support/builders';
import { completeSession } from '@/lib/plan/completion';
import { listReminderDates } from '@/lib/reminders/reminder-dates';

const TODAY = '2027-01-11';
const plan = buildPlan([buildSession('today', TODAY), buildSession('friday', '2027-01-15')]);

it('omits an evening session that was finished in the morning', () => {
  const updatedPlan = completeSession(plan, { sessionId: 'today', classId: 1, date: TODAY });
  expect(listReminderDates(updatedPlan, new Date(2027, 0, 11, 9))).toEqual(['2027-01-15']);
});

it('omits a session whose local time has passed', () => {
  expect(listReminderDates(plan, new Date(2027, 0, 11, 18, 31))).toEqual(['2027-01-15']);
});

it('lists the date of stacked sessions once', () => {
  const stackedPlan = buildPlan([buildSession('a', TODAY), buildSession('b', TODAY)]);
  expect(listReminderDates(stackedPlan, new Date(2027, 0, 11, 18, 29))).toEqual([TODAY]);
});
