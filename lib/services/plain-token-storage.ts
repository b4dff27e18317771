import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/lib/services/token-storage';

const KEY = 'ritma.session';

/** Unencrypted storage for platforms without a keychain, such as TVs. */
export const plainTokenStorage: TokenStorage = {
  readValue: () => AsyncStorage.getItem(KEY),
  writeValue: (value) => AsyncStorage.setItem(KEY, value),
  deleteValue: () => AsyncStorage.removeItem(KEY),
};
