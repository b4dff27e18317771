import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiMock } from '@/__tests__/support/api-mock';
import { buildSnapshot } from '@/__tests__/support/builders';
import { createPendingPromise } from '@/__tests__/support/promises';
import { signIn } from '@/__tests__/support/session';
import { useSession } from '@/lib/auth/session';
import { answerConfirmation, useConfirmation } from '@/lib/feedback/confirmation';
import { usePreferences } from '@/lib/preferences/preferences-store';
import { deleteAccountEverywhere } from '@/lib/profile/account-deletion';
import { requestSignOut } from '@/lib/profile/sign-out';

const unsentOperation = { type: 'updateProfile', changes: { displayName: 'Han' } };

let account;
let services;

async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => /hannah|session/.test(key));
}

beforeEach(async () => {
  services = {
    notifier: { cancel: jest.fn(async () => {}) },
    downloadStorage: { deleteAccountFiles: jest.fn(async () => {}) },
    reportError: jest.fn(),
  };
  account = await signIn();
  await account.memberStore.setState({ snapshot: buildSnapshot() });
});

describe.each([
  ['requestSignOut', requestSignOut],
  ['deleteAccountEverywhere', deleteAccountEverywhere],
])('%s', (_name, closeAccount) => {
  beforeEach(() => apiMock.onAny().reply(204));

  it('erases the token and stored data', async () => {
    expect(await listAccountKeys()).toHaveLength(2);
    await closeAccount(account, services);
    expect(await listAccountKeys()).toEqual([]);
  });

  it('cancels reminders', async () => {
    await closeAccount(account, services);
    expect(services.notifier.cancel).toHaveBeenCalled();
  });

  it('resets preferences', async () => {
    usePreferences.setState({ language: 'es', remindersEnabled: true });
    await closeAccount(account, services);
    expect(usePreferences.getState()).toMatchObject({ language: null, remindersEnabled: false });
  });

  it('deletes the downloads even if another step fails', async () => {
    services.notifier.cancel.mockRejectedValue(new Error('unavailable'));
    await closeAccount(account, services);
    expect(services.downloadStorage.deleteAccountFiles).toHaveBeenCalledWith('hannah');
  });
});

describe('signing out', () => {
  it('revokes the token without waiting for the response', async () => {
    apiMock.onPost('/auth/sign-out').reply(createPendingPromise);
    await requestSignOut(account, services);
    expect(apiMock.history.post[0].headers.Authorization).toBe('Bearer token');
  });

  it('works offline', async () => {
    apiMock.onAny().networkError();
    await requestSignOut(account, services);
    expect(useSession.getState()).toEqual({ account: null, wasRevoked: false });
  });

  it('asks before discarding unsent changes', () => {
    account.memberStore.setState({ outbox: [unsentOperation] });
    void requestSignOut(account, services);
    expect(useConfirmation.getState().pending.message).toMatch('1 change hasn’t reached');
  });

  it('keeps the user signed in after declining to lose unsent changes', async () => {
    account.memberStore.setState({ outbox: [unsentOperation] });
    const signOut = requestSignOut(account, services);
    answerConfirmation(false);
    await signOut;
    expect(useSession.getState().account).toBe(account);
  });

  it('discards unsent changes once the user confirms', async () => {
    account.memberStore.setState({ outbox: [unsentOperation] });
    const signOut = requestSignOut(account, services);
    answerConfirmation(true);
    await signOut;
    expect(await listAccountKeys()).toEqual([]);
  });

  it('asks before removing downloads', () => {
    void requestSignOut(account, services, { hasDownloads: true });
    expect(useConfirmation.getState().pending.message).toMatch('Your downloads will be removed');
  });
});

describe('deleting the account', () => {
  it('changes nothing on the device if the server is unreachable', async () => {
    apiMock.onDelete('/account').networkError();
    await expect(deleteAccountEverywhere(account, services)).rejects.toThrow('Network Error');
    expect(await listAccountKeys()).toHaveLength(2);
  });

  it('erases member data when a retry finds the token already invalid', async () => {
    apiMock.onDelete('/account').reply(401);
    expect(await deleteAccountEverywhere(account, services)).toBe('unconfirmed');
    expect(await listAccountKeys()).toEqual([]);
  });
});
