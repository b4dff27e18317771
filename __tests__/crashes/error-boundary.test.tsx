import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { ErrorBoundary } from '@/components/crashes/error-boundary';
import { Text } from '@/components/ui/text';
import { useMemberData } from '@/hooks/use-account';
import { useSession } from '@/lib/auth/session';

const nameChange = { type: 'updateProfile', changes: { displayName: 'Han' } };

function LogCount() {
  return <Text>{`${useMemberData((data) => data.workoutLogs.length)} logs`}</Text>;
}

function GuardedLogCount() {
  return (
    <ErrorBoundary>
      <LogCount />
    </ErrorBoundary>
  );
}

/** Renders with a corrupt snapshot on the device and a valid one on the server. */
async function renderCrash() {
  const snapshot = buildSnapshot({ workoutLogs: null });
  const result = await renderScreen(GuardedLogCount, { snapshot });
  apiMock.reset();
  apiMock.onGet().reply(200, buildSnapshot());
  apiMock.onPatch('/profile').reply(200, snapshot.profile);
  return result;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

it('shows the crash screen', async () => {
  await renderCrash();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('reports the error', async () => {
  const { services } = await renderCrash();
  expect(services.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

it('renders the app again on retry', async () => {
  const { account } = await renderCrash();
  await account.syncLoop.syncNow();
  await pressButton('Try again');
  expect(screen.getByText('0 logs')).toBeOnTheScreen();
});

describe('after a repeated crash', () => {
  let account;

  beforeEach(async () => {
    ({ account } = await renderCrash());
    await pressButton('Try again');
  });

  it('reloads member data and sends the unsent changes', async () => {
    account.memberStore.setState({ outbox: [nameChange] });
    await pressButton('Reload my data');
    await screen.findByText('0 logs');
    expect(listRequestBodies('patch', '/profile')).toEqual([{ displayName: 'Han' }]);
  });

  it('keeps the unsent changes if the reload fails', async () => {
    account.memberStore.setState({ outbox: [nameChange] });
    apiMock.onGet().networkError();
    await pressButton('Reload my data');
    await screen.findByText(/We can’t reach Ritma/);
    expect(account.memberStore.getState().outbox).toEqual([nameChange]);
  });

  it('lets the user sign out', async () => {
    await pressButton('Sign out');
    await waitFor(() => expect(useSession.getState().account).toBeNull());
  });
});
