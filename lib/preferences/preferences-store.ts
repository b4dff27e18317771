import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/lib/i18n/i18n';
import { openStorage } from '@/lib/storage/key-value-storage';

/** Settings of this device. They are not synchronized. */
type Preferences = {
  /** Null follows the device's language. */
  language: Language | null;
  remindersEnabled: boolean;
  /** When the disclaimer was accepted on Welcome, until a profile stores that time. */
  disclaimerAcceptedAt: string | null;
};

export const usePreferences = create(
  persist<Preferences>(
    () => ({ language: null, remindersEnabled: false, disclaimerAcceptedAt: null }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => openStorage('device')),
      skipHydration: true,
    },
  ),
);
