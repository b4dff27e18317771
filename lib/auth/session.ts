import { create } from 'zustand';

import { signOut, type SessionToken } from '@/lib/api/generated';
import { configureApi } from '@/lib/api/http';
import { answerConfirmation } from '@/lib/feedback/confirmation';
import { showError } from '@/lib/feedback/toast';
import { getWeekStartsOn } from '@/lib/i18n/device-locale';
import type { Services } from '@/lib/services/services';
import type { TokenStorage } from '@/lib/services/token-storage';
import { openStorage, type KeyValueStorage } from '@/lib/storage/key-value-storage';
import { MEMBER_STORE_KEY, openMemberStore, type MemberStore } from '@/lib/sync/member-store';
import { createSyncLoop, type SyncLoop } from '@/lib/sync/sync-loop';

export type SessionServices = Pick<Services, 'apiUrl' | 'tokenStorage'>;

export type Account = SessionToken & {
  /** Storage that only this account reads, and that signing out erases. */
  storage: KeyValueStorage;
  memberStore: MemberStore;
  syncLoop: SyncLoop;
};

type SessionState = {
  account: Account | null;
  /** True if the server, and not the user, ended the previous session. */
  wasRevoked: boolean;
};

export const useSession = create<SessionState>(() => ({ account: null, wasRevoked: false }));

let tokenStorage: TokenStorage;

function openAccountStorage(userId: string): KeyValueStorage {
  return openStorage(`account.${userId}`);
}

async function openAccount(session: SessionToken): Promise<void> {
  const storage = openAccountStorage(session.userId);
  const memberStore = await openMemberStore(storage);
  const syncLoop = createSyncLoop(memberStore, { getWeekStartsOn, onRefused: showError });
  useSession.setState({
    account: { ...session, storage, memberStore, syncLoop },
    wasRevoked: false,
  });
}

async function closeAccount({ wasRevoked }: { wasRevoked: boolean }): Promise<void> {
  const { account } = useSession.getState();
  account?.syncLoop.stopSync();
  account?.storage.closeStorage();
  answerConfirmation(false);
  useSession.setState({ account: null, wasRevoked });
  await tokenStorage.deleteValue();
}

/** Erases everything but the outbox, which the account's next sign-in on this device uploads. */
async function handleRevocation(): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  await closeAccount({ wasRevoked: true });
  const { outbox } = account.memberStore.getState();
  const storage = openAccountStorage(account.userId);
  if (outbox.length === 0) return storage.eraseItems();
  await storage.eraseItems({ exceptKey: MEMBER_STORE_KEY });
  (await openMemberStore(storage)).setState({ snapshot: null, outbox });
}

async function readStoredSession(): Promise<SessionToken | null> {
  try {
    return JSON.parse((await tokenStorage.readValue()) ?? 'null');
  } catch {
    // An unreadable keychain entry is replaced at the next sign-in.
    return null;
  }
}

/** Configures the API client and opens the stored session, without using the network. */
export async function restoreSession(services: SessionServices): Promise<void> {
  tokenStorage = services.tokenStorage;
  configureApi({
    apiUrl: services.apiUrl,
    getToken: () => useSession.getState().account?.token,
    onUnauthorized: () => void handleRevocation(),
  });
  const session = await readStoredSession();
  if (session) await openAccount(session);
}

export async function startSession(session: SessionToken): Promise<void> {
  await tokenStorage.writeValue(JSON.stringify(session));
  await openAccount(session);
}

/** Forgets the token and erases the account's storage. The caller revokes the token. */
export async function endSession(): Promise<void> {
  const { account } = useSession.getState();
  await closeAccount({ wasRevoked: false });
  await account?.storage.eraseItems();
}

/** If the request fails, `token` stays in the list of devices, where the user can revoke it. */
export function revokeTokenInBackground(token: string): void {
  signOut({ auth: token }).catch(() => undefined);
}
