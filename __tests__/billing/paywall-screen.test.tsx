import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { advanceTime, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { PaywallScreen } from '@/app/billing/paywall-screen';
import { SLOW_NOTICE_DELAY_MS } from '@/components/billing/slow-store-notice';
import { useFakeStore } from '@/dev/fakeBilling';

const noEntitlement = buildEntitlement({ status: 'none', term: null, store: null });

async function renderPaywall({ entitlement = noEntitlement, params = undefined } = {}) {
  apiMock.onGet('/entitlement').reply(200, entitlement);
  apiMock.onPost('/billing/purchases').reply(200, buildEntitlement());
  const result = await renderScreen(PaywallScreen, {
    snapshot: buildSnapshot({ entitlement }),
    params,
  });
  await advanceTime(1);
  return result;
}

beforeEach(() => useFakeStore.setState(useFakeStore.getInitialState()));

it('announces the plan after the questionnaire', async () => {
  await renderPaywall({ params: { isPlanReady: true } });
  expect(screen.getByText('Your 8-week plan is ready')).toBeOnTheScreen();
});

it('states the trial, the price after it and the renewal', async () => {
  await renderPaywall();
  expect(
    screen.getByText(/7 days free, then £34.99 every 3 months.\sRenews automatically/),
  ).toBeOnTheScreen();
});

it('promises no trial that the store does not offer', async () => {
  await renderPaywall({ entitlement: buildEntitlement({ status: 'expired' }) });
  expect(screen.getByRole('button', { name: 'Subscribe for £34.99' })).toBeOnTheScreen();
});

describe('buying the monthly term', () => {
  let onNavigate;

  beforeEach(async () => {
    ({ onNavigate } = await renderPaywall());
    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe for £14.99');
  });

  it('sends that term’s receipt', () => {
    expect(listRequestBodies('post', '/billing')).toMatchObject([
      { receipt: 'fake:active:monthly' },
    ]);
  });

  it('closes the Paywall', () => {
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });
});

it('does not charge a user who has subscribed on another device', async () => {
  await renderPaywall();
  apiMock.onGet('/entitlement').reply(200, buildEntitlement({ store: 'google' }));
  await pressButton('Start my 7 days free');
  expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  expect(listRequestBodies('post', '/billing')).toEqual([]);
});

it('does not charge the user while the server is unreachable', async () => {
  await renderPaywall();
  apiMock.onGet('/entitlement').networkError();
  await pressButton('Start my 7 days free');
  expect(await screen.findByText(/We can’t reach Ritma/)).toBeOnTheScreen();
  expect(useFakeStore.getState().unfinishedTransaction).toBeNull();
});

it('disables a second purchase while a paid one is unverified', async () => {
  await renderPaywall();
  apiMock.onPost('/billing/purchases').timeout();
  await pressButton('Start my 7 days free');
  expect(await screen.findByText(/no need to buy again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start my 7 days free' })).toBeDisabled();
});

it('names the store when it fails during a purchase', async () => {
  await renderPaywall();
  useFakeStore.setState({ fault: 'outage' });
  await pressButton('Start my 7 days free');
  expect(await screen.findByText(/The store couldn’t complete that/)).toBeOnTheScreen();
});

it('says that the store is slow only after a delay', async () => {
  useFakeStore.setState({ fault: 'slow' });
  await renderPaywall();
  expect(screen.queryByText(/still waiting/)).not.toBeOnTheScreen();
  await advanceTime(SLOW_NOTICE_DELAY_MS);
  expect(screen.getByText(/still waiting/)).toBeOnTheScreen();
});

it('shows the server’s message when another account owns the restored purchase', async () => {
  useFakeStore.setState({ hasRestorablePurchase: true });
  await renderPaywall();
  const error = { code: 'purchase_owned_by_other_account', message: 'It has another owner.' };
  apiMock.onPost('/billing/purchases').reply(409, error);
  await pressButton('Restore purchases');
  expect(await screen.findByText('It has another owner.')).toBeOnTheScreen();
});

it('does not sell a member the current term', async () => {
  await renderPaywall({ entitlement: buildEntitlement() });
  expect(screen.getByRole('button', { name: 'Your current membership' })).toBeDisabled();
});

it('opens the configured terms', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderPaywall();
  await pressControl('link', 'Terms');
  expect(openUrl).toHaveBeenCalledWith('https://ritma.test/terms');
});
