import * as z from 'zod/mini';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Download } from '@/lib/downloads/transitions';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

// A new version needs a `migrate` option. Without one, the stored list and its files are discarded.
const STORE_VERSION = 1;
export const DOWNLOADS_STORAGE_KEY = 'downloads';

/** `downloads` is in request order. */
type DownloadState = { downloads: Download[] };

export type DownloadStore = Mutate<StoreApi<DownloadState>, [['zustand/persist', unknown]]>;

const persistedStateSchema = z.object({
  downloads: z.array(
    z.object({
      classId: z.number(),
      classItem: z.object({ title: z.string() }),
      localPath: z.string(),
      bytes: z.number(),
      state: z.enum(['queued', 'downloading', 'ready', 'failed']),
    }),
  ),
});

/** The store is empty until `persist.rehydrate()`, and stays so if the stored list is unreadable. */
export function createDownloadStore(storage: KeyValueStorage): DownloadStore {
  return createStore<DownloadState>()(
    persist((): DownloadState => ({ downloads: [] }), {
      name: DOWNLOADS_STORAGE_KEY,
      version: STORE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (persistedState, initialState) =>
        persistedStateSchema.safeParse(persistedState).success
          ? (persistedState as DownloadState)
          : initialState,
    }),
  );
}
