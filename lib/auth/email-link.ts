import { create } from 'zustand';

import { requestEmailLink, verifyEmailLink } from '@/lib/api/generated';
import { getDeviceName } from '@/lib/auth/device-name';
import { startSession, useSession } from '@/lib/auth/session';
import { resolveLanguage } from '@/lib/i18n/device-locale';

export type LinkAttempt = { url: string; error: unknown };

/** The sign-in link that is being verified, or whose verification failed with `error`. */
export const useLinkAttempt = create<{ attempt: LinkAttempt | null }>(() => ({ attempt: null }));

export async function sendEmailLink(email: string): Promise<void> {
  await requestEmailLink({ body: { email, language: resolveLanguage() } });
}

export function clearLinkAttempt(): void {
  useLinkAttempt.setState({ attempt: null });
}

/** Returns the token of an HTTPS or `ritma://` sign-in link. */
export function parseLinkToken(url: string): string | undefined {
  return /\/sign-in\/?\?(?:.*&)?token=([\w-]+)/.exec(url)?.[1];
}

/** Signs in with `url`. Other URLs, and links opened while signed in, are ignored. */
export async function openSignInLink(url: string): Promise<void> {
  const token = parseLinkToken(url);
  const isVerifying = useLinkAttempt.getState().attempt?.error === null;
  if (!token || isVerifying || useSession.getState().account) return;
  useLinkAttempt.setState({ attempt: { url, error: null } });
  try {
    const response = await verifyEmailLink({ body: { token, deviceName: getDeviceName() } });
    await startSession(response.data);
    clearLinkAttempt();
  } catch (error) {
    useLinkAttempt.setState({ attempt: { url, error } });
  }
}
