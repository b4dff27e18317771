import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { createDeviceIdentityProvider } from '@/lib/services/device-identity-provider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));

const provider = createDeviceIdentityProvider({ webClientId: 'web', iosClientId: 'ios' });

describe('Apple', () => {
  it('receives the server’s nonce', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'id-token', fullName: null });
    await provider.requestAppleCredential('nonce-1');
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
  });

  it('returns the token, the authorization code and the name', async () => {
    const fullName = { givenName: 'Hannah', familyName: null };
    signInAsync.mockResolvedValue({ identityToken: 'id', authorizationCode: 'code', fullName });
    expect(await provider.requestAppleCredential('nonce')).toEqual({
      idToken: 'id',
      authorizationCode: 'code',
      displayName: 'Hannah',
    });
  });

  it('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await provider.requestAppleCredential('nonce')).toBeNull();
  });

  it('rejects on any other error', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_REQUEST_FAILED' });
    signInAsync.mockRejectedValue(error);
    await expect(provider.requestAppleCredential('nonce')).rejects.toBe(error);
  });
});

describe('Google', () => {
  it('returns only the ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id', user: {} } });
    expect(await provider.requestGoogleCredential()).toEqual({ idToken: 'id' });
  });

  it('leaves no Google session on the device', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id' } });
    await provider.requestGoogleCredential();
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await provider.requestGoogleCredential()).toBeNull();
  });

  it('names webClientId when no token is returned', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
    await expect(provider.requestGoogleCredential()).rejects.toThrow('webClientId');
  });
});
