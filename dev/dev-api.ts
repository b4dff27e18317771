import Constants from 'expo-constants';

import type { EntitlementStatus, SessionToken } from '@/lib/api/generated';
import { http } from '@/lib/api/http';
import { useSession } from '@/lib/auth/session';

// A phone reaches the API on the host that serves its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const devApiUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`;

export type CapturedMail = { to: string; subject: string; text: string };

export async function createTestSession(email: string): Promise<SessionToken> {
  return (await http.post<SessionToken>(`${devApiUrl}/dev/sign-in`, { email })).data;
}

export async function listCapturedMail(): Promise<CapturedMail[]> {
  return (await http.get<CapturedMail[]>(`${devApiUrl}/dev/mailbox`)).data;
}

/** Sets the signed-in account's entitlement on the server, and then synchronizes. */
export async function setEntitlementStatus(status: EntitlementStatus): Promise<void> {
  const { account } = useSession.getState();
  const headers = { Authorization: `Bearer ${account?.token}` };
  await http.put(`${devApiUrl}/dev/entitlement`, { status }, { headers });
  await account?.syncLoop.syncNow();
}
