import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';

import { apiMock } from '@/__tests__/support/api-mock';
import { BUILD_VARIABLES } from '@/__tests__/support/build-variables';
import { buildSnapshot } from '@/__tests__/support/builders';
import { advanceTime } from '@/__tests__/support/interactions';
import { secureTokenStorage } from '@/lib/services/secure-token-storage';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  cancelAllScheduledNotificationsAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
}));
jest.mock('@/modules/store-billing', () => ({
  storeBillingModule: {
    store: 'apple',
    listUnfinishedTransactions: async () => [],
    addListener: () => ({ remove: jest.fn() }),
  },
}));

let Root;

beforeAll(() => {
  jest.useFakeTimers();
  Object.assign(process.env, BUILD_VARIABLES);
  jest.requireActual('@/index');
  [Root] = registerRootComponent.mock.lastCall;
});

beforeEach(() => {
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(null);
});

it('opens Welcome on a new installation', async () => {
  render(<Root />);
  await advanceTime();
  expect(await screen.findByText('Find your rhythm')).toBeOnTheScreen();
});

it('opens the Board with the keychain’s session and the configured API', async () => {
  await secureTokenStorage.writeValue(JSON.stringify({ token: 'token', userId: 'hannah' }));
  apiMock.onGet(/^https:\/\/api\.test\/sync/).reply(200, buildSnapshot());
  render(<Root />);
  await advanceTime();
  expect(await screen.findByText('How are you feeling?')).toBeOnTheScreen();
});
