import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from '@/lib/services/secure-token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

it('reads the value that it wrote', async () => {
  await secureTokenStorage.writeValue('session');
  expect(await secureTokenStorage.readValue()).toBe('session');
});

it('ignores a keychain entry of a previous installation', async () => {
  await secureTokenStorage.writeValue('session');
  await AsyncStorage.clear();
  expect(await secureTokenStorage.readValue()).toBeNull();
});
