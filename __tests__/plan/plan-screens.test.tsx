import { screen, userEvent } from '@testing-library/react-native';

import {
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { pressButtons } from '@/__tests__/support/interactions';
import { renderScreen, TODAY } from '@/__tests__/support/render-screen';
import { EditScheduleScreen } from '@/app/plan/edit-schedule-screen';
import { PlanScreen } from '@/app/plan/plan-screen';
import { usePlanAdvancement } from '@/hooks/use-plan-advancement';

const plan = buildPlan([buildSession('a', TODAY), buildSession('b', '2027-01-13')]);
const snapshot = buildSnapshot({ plan });
const visitorEntitlement = buildEntitlement({ status: 'none' });

describe('Plan', () => {
  it('moves a session to a free day without asking', async () => {
    const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
    await pressButtons(/Options for/, /^Move/, /Tuesday,? 12 January/, /^Move to/);
    expect(getMemberData().plan.sessions[0]).toEqual(buildSession('a', '2027-01-12'));
  });

  it('stacks a session after she confirms', async () => {
    const { getMemberData } = await renderScreen(PlanScreen, { snapshot });
    await pressButtons(/Options for/, /^Move/, /Wednesday,? 13 January/, /^Move to/, 'Keep both');
    expect(getMemberData().plan.sessions[1]).toEqual(buildSession('a', '2027-01-13'));
  });

  it('keeps the date when she declines stacking', async () => {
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

  it('removes a session after she confirms', async () => {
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
});

describe('Edit schedule', () => {
  it('previews the new dates', async () => {
    await renderScreen(EditScheduleScreen, { snapshot });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
    expect(screen.getByText(/Wed,? 13 Jan → Tue,? 12 Jan/)).toBeOnTheScreen();
  });

  it('saves the schedule in the plan', async () => {
    const { getMemberData } = await renderScreen(EditScheduleScreen, { snapshot });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
    await pressButtons('Save schedule');
    expect(getMemberData().plan.trainingDays).toEqual([1, 2, 3, 5]);
  });

  it('refuses a schedule without days', async () => {
    await renderScreen(EditScheduleScreen, { snapshot });
    for (const day of screen.getAllByRole('checkbox', { checked: true }))
      await userEvent.press(day);
    await pressButtons('Save schedule');
    expect(screen.getByText('Choose at least one training day.')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await renderScreen(EditScheduleScreen, { snapshot });
    await userEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
    await pressButtons('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('carry-over', () => {
  const overdue = buildSnapshot({ plan: buildPlan([buildSession('a', '2027-01-08')]) });

  function AdvancingPlanScreen() {
    usePlanAdvancement();
    return <PlanScreen />;
  }

  it('is queued once for a member', async () => {
    const { account } = await renderScreen(AdvancingPlanScreen, { snapshot: overdue });
    expect(account.memberStore.getState().outbox).toMatchObject([{ edit: { kind: 'advance' } }]);
  });

  it('is not stored while the device’s date disagrees with the server’s', async () => {
    jest.setSystemTime(new Date('2027-06-01T09:00:00'));
    const { account } = await renderScreen(AdvancingPlanScreen, { snapshot: overdue });
    expect(account.memberStore.getState().outbox).toEqual([]);
  });

  it('is only displayed for a visitor', async () => {
    const { account } = await renderScreen(AdvancingPlanScreen, {
      snapshot: { ...overdue, entitlement: visitorEntitlement },
    });
    expect(screen.getByText('Today · 18:30')).toBeOnTheScreen();
    expect(account.memberStore.getState().outbox).toEqual([]);
  });
});
