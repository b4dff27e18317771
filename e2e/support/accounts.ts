import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import axios from 'axios';

import { API_URL, APP_URL } from '@/e2e/support/addresses';
import type { EntitlementStatus, SessionToken, Snapshot } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';

export type AccountOptions = {
  email?: string;
  entitlementStatus?: EntitlementStatus;
  /** Both scenarios have sessions on `today` and 2, 3 and 5 days later. Null is a new user. */
  scenario?: 'firstDay' | 'weekFour' | null;
  today?: string;
};

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

export function createEmailAddress() {
  return `hannah.${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a new session, of a new account unless `email` names an existing one. */
export async function createAccount(options: AccountOptions = {}) {
  const body = {
    email: createEmailAddress(),
    entitlementStatus: 'active',
    scenario: 'firstDay',
    today: getToday(),
    ...options,
  };
  const { data: session } = await axios.post<SessionToken>(`${API_URL}/dev/sign-in`, body);
  const api = axios.create({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${session.token}` },
  });
  await api.patch('/profile', {
    displayName: 'Hannah Reid',
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  const getSnapshot = async () => (await api.get<Snapshot>('/sync')).data;
  return { email: body.email, session, api, getSnapshot };
}

/** Stores the account's session in the browser, and then opens the app. */
export async function openApp(page: Page, account: TestAccount) {
  const localStorage = [{ name: 'ritma.session', value: JSON.stringify(account.session) }];
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
  await page.goto('/');
}
