import { screen } from '@testing-library/react-native';

import {
  buildEntitlement,
  buildPlan,
  buildSession,
  buildSnapshot,
} from '@/__tests__/support/builders';
import { renderScreen } from '@/__tests__/support/render-screen';
import { PlanScreen } from '@/app/plan/plan-screen';
import { usePlanAdvancement } from '@/hooks/use-plan-advancement';

const visitorEntitlement = buildEntitlement({ status: 'none' });

describe('carry-over', () => {
  const overdueSnapshot = buildSnapshot({ plan: buildPlan([buildSession('a', '2027-01-08')]) });

  function AdvancingPlanScreen() {
    usePlanAdvancement();
    return <PlanScreen />;
  }

  it('is queued once for a member', async () => {
    const { account } = await renderScreen(AdvancingPlanScreen, { snapshot: overdueSnapshot });
    expect(account.memberStore.getState().outbox).toMatchObject([{ edit: { kind: 'advance' } }]);
  });

  it('is not stored while the device’s date disagrees with the server’s', async () => {
    jest.setSystemTime(new Date('2027-06-01T09:00:00'));
    const { account } = await renderScreen(AdvancingPlanScreen, { snapshot: overdueSnapshot });
    expect(account.memberStore.getState().outbox).toEqual([]);
  });

  it('is only displayed for a visitor', async () => {
    const { account } = await renderScreen(AdvancingPlanScreen, {
      snapshot: { ...overdueSnapshot, entitlement: visitorEntitlement },
    });
    expect(screen.getByText('Today · 18:30')).toBeOnTheScreen();
    expect(account.memberStore.getState().outbox).toEqual([]);
  });
});
