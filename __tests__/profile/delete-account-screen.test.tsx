import { screen } from '@testing-library/react-native';

import { apiMock } from '@/__tests__/support/api-mock';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { DeleteAccountScreen } from '@/app/profile/delete-account-screen';

const BILLING_WARNING = 'This doesn’t cancel your subscription.';

it('warns that the store keeps billing', async () => {
  await renderScreen(DeleteAccountScreen);
  expect(screen.getByText(BILLING_WARNING)).toBeOnTheScreen();
});

it('shows no billing warning once renewal is off', async () => {
  const snapshot = buildSnapshot({ entitlement: buildEntitlement({ willRenew: false }) });
  await renderScreen(DeleteAccountScreen, { snapshot });
  expect(screen.queryByText(BILLING_WARNING)).not.toBeOnTheScreen();
});

it('deletes nothing if the user does not confirm', async () => {
  await renderScreen(DeleteAccountScreen);
  await pressButton('Delete account');
  await pressButton('Keep my account');
  expect(apiMock.history.delete).toEqual([]);
});
