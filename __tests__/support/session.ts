import { restoreSession, startSession, useSession } from '@/lib/auth/session';
import { plainTokenStorage } from '@/lib/services/plain-token-storage';

/** Configures the API client and opens any stored session, as the app does at launch. */
export function restoreTestSession() {
  return restoreSession({ apiUrl: '', tokenStorage: plainTokenStorage });
}

/** Starts a session with empty storage and no snapshot, and returns its account. */
export async function signIn() {
  await restoreTestSession();
  await startSession({ token: 'token', userId: 'hannah' });
  return useSession.getState().account!;
}
