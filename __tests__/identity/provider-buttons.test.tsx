import { render, screen, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { pressButton } from '@/__tests__/support/interactions';
import { createTestServices } from '@/__tests__/support/services';
import { AppProviders } from '@/app/app-providers';
import { ProviderButtons } from '@/components/auth/provider-buttons';
import { restoreSession, useSession } from '@/lib/auth/session';

async function renderButtons({ isDisclaimerAccepted = true, ...providerOverrides } = {}) {
  const identityProvider = {
    isAppleSupported: true,
    requestAppleCredential: jest.fn(async (nonce) => ({ idToken: `signed-${nonce}` })),
    requestGoogleCredential: jest.fn(async () => ({ idToken: 'google-token' })),
    ...providerOverrides,
  };
  const services = createTestServices({ identityProvider });
  await restoreSession(services);
  render(
    <AppProviders services={services}>
      <ProviderButtons confirmDisclaimer={async () => isDisclaimerAccepted} />
    </AppProviders>,
  );
  await screen.findByText('or continue with');
  return services;
}

function pressProvider(name) {
  return pressButton(`Continue with ${name}`);
}

beforeEach(() => {
  jest.useFakeTimers();
  apiMock.onPost('/auth/nonce').reply(200, { nonce: 'nonce' });
  apiMock.onPost('/auth/apple').reply(200, { token: 'token', userId: 'hannah' });
  apiMock.onPost('/auth/google').reply(200, { token: 'token', userId: 'hannah' });
});

it('signs in with the nonce that Apple received', async () => {
  await renderButtons();
  await pressProvider('Apple');
  await waitFor(() => expect(useSession.getState().account?.userId).toBe('hannah'));
  expect(listRequestBodies('post', '/auth/apple')).toMatchObject([
    { idToken: 'signed-nonce', nonce: 'nonce' },
  ]);
});

it('signs in with Google without a nonce', async () => {
  await renderButtons();
  await pressProvider('Google');
  await waitFor(() => expect(useSession.getState().account?.userId).toBe('hannah'));
  expect(listRequestBodies('post', '/auth/google')[0]).not.toHaveProperty('nonce');
});

it('opens no provider before the user accepts the disclaimer', async () => {
  const { identityProvider } = await renderButtons({ isDisclaimerAccepted: false });
  await pressProvider('Google');
  expect(identityProvider.requestGoogleCredential).not.toHaveBeenCalled();
});

it('shows no error when the user cancels', async () => {
  await renderButtons({ requestGoogleCredential: async () => null });
  await pressProvider('Google');
  await waitFor(() => expect(screen.getByRole('button', { name: /Google/ })).toBeEnabled());
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('names the provider that failed', async () => {
  await renderButtons({ requestGoogleCredential: () => Promise.reject(new Error('failed')) });
  await pressProvider('Google');
  expect(await screen.findByText(/Google couldn’t sign you in/)).toBeOnTheScreen();
});

it('asks the user to retry after a timeout', async () => {
  apiMock.onPost('/auth/google').timeout();
  await renderButtons();
  await pressProvider('Google');
  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

it('hides Apple where it is not supported', async () => {
  await renderButtons({ isAppleSupported: false });
  expect(screen.queryByRole('button', { name: /Apple/ })).not.toBeOnTheScreen();
});
