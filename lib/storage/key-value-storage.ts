import AsyncStorage from '@react-native-async-storage/async-storage';

import { recordWriteResult } from '@/lib/storage/storage-health';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Ignores all later writes. */
  closeStorage: () => void;
  /** Removes every key of the namespace. */
  eraseItems: (options?: { exceptKey: string }) => Promise<void>;
};

/** Returns AsyncStorage limited to `namespace`. Failed writes go to `useStorageHealth`. */
export function openStorage(namespace: string): KeyValueStorage {
  const prefix = `ritma.${namespace}.`;
  let isClosed = false;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    setItem: async (key, value) => {
      if (isClosed) return;
      try {
        await AsyncStorage.setItem(prefix + key, value);
        recordWriteResult(key, true);
      } catch {
        recordWriteResult(key, false);
      }
    },
    closeStorage: () => {
      isClosed = true;
    },
    eraseItems: async (options) => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      await AsyncStorage.multiRemove(
        keys.filter((key) => key.slice(prefix.length) !== options?.exceptKey),
      );
    },
  };
}
