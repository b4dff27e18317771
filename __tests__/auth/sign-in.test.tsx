import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock, listRequestBodies, mockSnapshot, SYNC_URL } from '@/__tests__/support/api-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { advanceTime, pressButton } from '@/__tests__/support/interactions';
import { createTestServices } from '@/__tests__/support/services';
import { App } from '@/app/app';
import { useFakeNotifier } from '@/dev/fakeNotifier';
import { clearLinkAttempt } from '@/lib/auth/email-link';
import { useSession } from '@/lib/auth/session';

const LINK = 'https://api.ritma.test/sign-in?language=en&token=abc-123';

async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
}

async function submitEmail(email) {
  await userEvent.paste(await screen.findByLabelText('Email address'), email);
  await pressButton('Email me a sign-in link');
}

async function requestLink(email = 'hannah@example.com') {
  await renderApp();
  await userEvent.press(await screen.findByRole('checkbox'));
  await submitEmail(email);
}

async function openLinkWhileRunning(url) {
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener({ url })));
}

function mockProfile(changes) {
  const profile = { ...buildSnapshot().profile, ...changes };
  mockSnapshot(buildSnapshot({ profile }));
}

beforeEach(() => {
  jest.useFakeTimers();
  clearLinkAttempt();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  Linking.getInitialURL.mockResolvedValue(null);
  apiMock.onPost('/auth/email-link').reply(204);
  apiMock.onPost('/auth/email-link/verify').reply(200, { token: 'token', userId: 'hannah' });
  mockProfile({});
});

it('requires the disclaimer', async () => {
  await renderApp();
  await submitEmail('hannah@example.com');
  expect(screen.getByText('Please tick “I understand” to continue.')).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

it('sends the address without surrounding spaces', async () => {
  await requestLink(' hannah@example.com ');
  expect(listRequestBodies('post', '/auth/email-link')).toEqual([
    { email: 'hannah@example.com', language: 'en' },
  ]);
});

it('explains a malformed address', async () => {
  await requestLink('hannah@example');
  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

it('shows a retry message after a timeout', async () => {
  apiMock.onPost('/auth/email-link').timeout();
  await requestLink();
  expect(screen.getByText(/That’s taking too long/)).toBeOnTheScreen();
});

it('lets the user resend the link after 30 seconds', async () => {
  await requestLink();
  await advanceTime(30_000);
  await pressButton('Send it again');
  expect(listRequestBodies('post', '/auth/email-link')).toHaveLength(2);
});

it('signs in with the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  await renderApp();
  expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
});

it.each([LINK, 'ritma://sign-in?token=abc-123'])('signs in with %s while it runs', async (url) => {
  await requestLink();
  await openLinkWhileRunning(url);
  expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
});

it('sends a new user to the questionnaire', async () => {
  mockProfile({ goal: null, disclaimerAcceptedAt: null });
  await requestLink();
  await openLinkWhileRunning(LINK);
  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
});

it('asks for the disclaimer when a new user opens the link on another device', async () => {
  mockProfile({ goal: null, disclaimerAcceptedAt: null });
  Linking.getInitialURL.mockResolvedValue(LINK);
  await renderApp();
  expect(await screen.findByText('Your health comes first')).toBeOnTheScreen();
});

it('shows the server’s message for a used link', async () => {
  apiMock
    .onPost('/auth/email-link/verify')
    .reply(400, { code: 'link_invalid', message: 'Already used.' });
  Linking.getInitialURL.mockResolvedValue(LINK);
  await renderApp();
  expect(await screen.findByText('Already used.')).toBeOnTheScreen();
});

describe('when the server ends the session', () => {
  const services = createTestServices();

  beforeEach(async () => {
    Linking.getInitialURL.mockResolvedValue(LINK);
    await renderApp(services);
    await screen.findByText('No plan yet');
    services.downloadStorage.deleteAccountFiles = jest.fn(async () => {});
    useFakeNotifier.setState({ calls: [] });
    apiMock.onGet(SYNC_URL).reply(401);
    await act(async () => useSession.getState().account.syncLoop.syncInBackground());
  });

  it('returns to Welcome and says why', () => {
    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  it('cancels the reminders', () => {
    expect(useFakeNotifier.getState().calls).toEqual([{ method: 'cancel' }]);
  });

  it('deletes the downloaded files', () => {
    expect(services.downloadStorage.deleteAccountFiles).toHaveBeenCalledWith('hannah');
  });
});
