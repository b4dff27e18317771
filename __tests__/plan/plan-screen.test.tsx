import { screen } from '@testing-library/react-native';

import {
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { pressButtons } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { PlanScreen } from '@/app/plan/plan-screen';

const plan = buildPlan([buildSession('a', TODAY), buildSession('b', '2027-01-13')]);
const snapshot = buildSnapshot({ plan });
const visitorEntitlement = buildEntitlement({ status: 'none' });

it('moves a session to a free day without asking', async () => {
  const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
  await pressButtons(/Options for/, /^Move/, /Tuesday,? 12 January/, /^Move to/);
  expect(getMemberData().plan.sessions[0]).toEqual(buildSession('a', '2027-01-12'));
});

it('stacks a session after the user confirms', async () => {
  const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
  await pressButtons(/Options for/, /^Move/, /Wednesday,? 13 January/, /^Move to/, 'Keep both');
  expect(getMemberData().plan.sessions[1]).toEqual(buildSession('a', '2027-01-13'));
});

it('keeps the date when the user declines stacking', async () => {
  const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
  await pressButtons(
    /Options for/,
    /^Move/,
    /Wednesday,? 13 January/,
    /^Move to/,
    'Pick another day',
  );
  expect(getMemberData().plan).toEqual(plan);
});

it('removes a session after the user confirms', async () => {
  const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
  await pressButtons(/Options for/, /^Remove/, 'Remove');
  expect(getMemberData().plan.sessions).toEqual([plan.sessions[1]]);
});

it('writes a workout log that names the session for Mark as done', async () => {
  const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
  await pressButtons(/Options for/, /^Mark as done/, 'Mark as done');
  expect(getMemberData().workoutLogs).toMatchObject([{ sessionId: 'a', date: TODAY }]);
});

it.each(['Edit schedule', 'Add program'])(
  'opens the Paywall when a visitor presses %s',
  async (name) => {
    const { onNavigate } = await renderScreen(PlanScreen, {
      snapshot: { ...snapshot, entitlement: visitorEntitlement },
    });
    await pressButtons(name);
    expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
  },
);

it('offers only the 56 dates of a plan that starts midweek', async () => {
  const midweekPlan = buildPlan(plan.sessions, { startDate: '2027-01-07' });
  await renderScreen(PlanScreen, { snapshot: buildSnapshot({ plan: midweekPlan }) });
  expect(screen.getAllByRole('radio')).toHaveLength(56);
});
