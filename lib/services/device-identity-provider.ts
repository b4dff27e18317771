import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { MAX_DISPLAY_NAME_LENGTH } from '@/lib/profile/validation';
import type {
  AppleCredential,
  GoogleCredential,
  IdentityProvider,
} from '@/lib/services/identity-provider';

export type GoogleClientIds = { webClientId: string; iosClientId: string };

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple returned a credential without identityToken.');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    const displayName = name.slice(0, MAX_DISPLAY_NAME_LENGTH);
    return { idToken: identityToken, authorizationCode, displayName };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

/** The library cannot pass a nonce to Google, so the ID token has none. */
async function requestGoogleCredential(): Promise<GoogleCredential | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Otherwise the next sign-in on this device would reuse the Google account without asking.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error('Google returned no idToken. Check webClientId.');
  return { idToken };
}

/** Only index.ts may import this module: Google's library throws on import in Expo Go. */
export function createDeviceIdentityProvider(googleClientIds: GoogleClientIds): IdentityProvider {
  GoogleSignin.configure(googleClientIds);
  return {
    isAppleSupported: Platform.OS === 'ios',
    requestAppleCredential,
    requestGoogleCredential,
  };
}
