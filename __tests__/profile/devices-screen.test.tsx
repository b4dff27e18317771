import { screen } from '@testing-library/react-native';

import { apiMock } from '@/__tests__/support/api-mock';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { DevicesScreen } from '@/app/profile/devices-screen';

const lastSeenAt = new Date('2027-01-05T20:00:00').toISOString();
const phone = { id: 'phone', kind: 'mobile', name: 'iPhone 15', lastSeenAt, isCurrent: true };
const tv = { id: 'tv', kind: 'tv', name: '', lastSeenAt, isCurrent: false };

beforeEach(() => apiMock.onGet('/devices').reply(200, { items: [tv, phone] }));

it('offers to remove only the other devices', async () => {
  await renderScreen(DevicesScreen);
  expect(await screen.findByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove TV');
});

it('shows when a device was last used', async () => {
  await renderScreen(DevicesScreen);
  expect(await screen.findByText('Last used 5 January 2027')).toBeOnTheScreen();
});

it('keeps a device and shows the error when revoking it fails', async () => {
  apiMock.onDelete('/devices/tv').networkError();
  await renderScreen(DevicesScreen);
  await pressButton('Remove TV');
  await pressButton('Remove device');
  expect(await screen.findByText(/We can’t reach Ritma/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Remove TV' })).toBeOnTheScreen();
});
