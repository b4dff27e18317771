import { Platform } from 'react-native';
import { create } from 'zustand';

import type { ProviderName } from '@/lib/auth/provider-sign-in';
import type { IdentityProvider } from '@/lib/services/identity-provider';

type IdentityRequest = {
  providerName: ProviderName;
  /** Null cancels the sign-in. */
  resolve: (email: string | null) => void;
  reject: (error: Error) => void;
};

/** The request that `IdentityChooser` shows. */
export const useIdentityRequest = create<{ request: IdentityRequest | null }>(() => ({
  request: null,
}));

async function requestCredential(providerName: ProviderName): Promise<{ idToken: string } | null> {
  const email = await new Promise<string | null>((resolve, reject) =>
    useIdentityRequest.setState({ request: { providerName, resolve, reject } }),
  ).finally(() => useIdentityRequest.setState({ request: null }));
  return email === null ? null : { idToken: `fake:${email}` };
}

export const fakeIdentityProvider: IdentityProvider = {
  isAppleSupported: Platform.OS !== 'android',
  requestAppleCredential: () => requestCredential('Apple'),
  requestGoogleCredential: () => requestCredential('Google'),
};
