import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/lib/services/token-storage';

const KEY = 'ritma.session';
// The iOS keychain outlives the app. This key does not, so a new installation starts signed out.
const INSTALLATION_KEY = 'ritma.device.hasSignedIn';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readValue: async () =>
    (await AsyncStorage.getItem(INSTALLATION_KEY)) ? SecureStore.getItemAsync(KEY, OPTIONS) : null,
  writeValue: async (value) => {
    await SecureStore.setItemAsync(KEY, value, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  deleteValue: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
