import {
  createSignInNonce,
  signInWithApple,
  signInWithGoogle,
  type SessionToken,
} from '@/lib/api/generated';
import { getDeviceName } from '@/lib/auth/device-name';
import { startSession } from '@/lib/auth/session';
import type { IdentityProvider } from '@/lib/services/identity-provider';

export type ProviderName = 'Apple' | 'Google';

async function requestAppleSession(provider: IdentityProvider): Promise<SessionToken | null> {
  const { nonce } = (await createSignInNonce()).data;
  const credential = await provider.requestAppleCredential(nonce);
  if (!credential) return null;
  const body = { ...credential, nonce, deviceName: getDeviceName() };
  return (await signInWithApple({ body })).data;
}

async function requestGoogleSession(provider: IdentityProvider): Promise<SessionToken | null> {
  const credential = await provider.requestGoogleCredential();
  if (!credential) return null;
  const body = { ...credential, deviceName: getDeviceName() };
  return (await signInWithGoogle({ body })).data;
}

/** Starts a session, unless the user cancels the provider's dialog. */
export async function signInWithProvider(
  name: ProviderName,
  provider: IdentityProvider,
): Promise<void> {
  const requestSession = name === 'Apple' ? requestAppleSession : requestGoogleSession;
  const session = await requestSession(provider);
  if (session) await startSession(session);
}
