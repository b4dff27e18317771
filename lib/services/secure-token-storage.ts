import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/lib/services/token-storage';

const KEY = 'ritma.session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
