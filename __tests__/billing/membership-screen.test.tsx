import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { MembershipScreen } from '@/app/billing/membership-screen';

function renderMembership(overrides) {
  const snapshot = buildSnapshot({ entitlement: buildEntitlement(overrides) });
  return renderScreen(MembershipScreen, { snapshot });
}

it('shows the local end date once renewal is off', async () => {
  const expiresAt = new Date('2027-03-31T23:30:00').toISOString();
  await renderMembership({ willRenew: false, expiresAt });
  expect(screen.getByText('Active · ends 31 March 2027')).toBeOnTheScreen();
});

it('asks for a new payment method during the grace period', async () => {
  await renderMembership({ status: 'grace' });
  expect(screen.getByRole('alert')).toHaveTextContent(/payment method in the App Store/);
});

it.each([
  ['apple', 'https://apps.apple.com/account/subscriptions'],
  [
    'google',
    'https://play.google.com/store/account/subscriptions?sku=app.ritma.quarterly&package=app.ritma',
  ],
])('opens the subscription page of the %s store', async (store, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderMembership({ store });
  await pressControl('link', /Manage in/);
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows the URL when the device cannot open it', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  await renderMembership({});
  await pressControl('link', /Manage in/);
  expect(await screen.findByText(/couldn’t open https:\/\/apps.apple.com/)).toBeOnTheScreen();
});

it('offers a change of term for this store’s subscription', async () => {
  await renderMembership({ store: 'apple' });
  expect(screen.getByText('Change how often you pay')).toBeOnTheScreen();
});

it('offers no change of term for the other store’s subscription', async () => {
  await renderMembership({ store: 'google' });
  expect(screen.queryByText('Change how often you pay')).not.toBeOnTheScreen();
});
