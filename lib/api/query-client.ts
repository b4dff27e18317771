import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

// Increment when the response type of a persisted query changes.
const CACHE_VERSION = '1';

/** Options for a query whose data must open offline after a restart. */
export const persistedQuery = { gcTime: Infinity, meta: { isPersisted: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5 * millisecondsInMinute,
        // A failed request shows its error at once, with a retry button, instead of pausing.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: CACHE_VERSION,
    maxAge: 2 * millisecondsInWeek,
    hydrateOptions: { defaultOptions: { queries: persistedQuery } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}
