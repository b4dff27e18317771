import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Entitlement, Snapshot } from '@/lib/api/generated';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { useStorageHealth } from '@/lib/storage/storage-health';
import { applyOperations, OPERATION_TYPES, type Operation } from '@/lib/sync/operations';

export const MEMBER_STORE_KEY = 'member';
const STORE_VERSION = 1;

type PersistedState = {
  /** The server's data as last seen. Null until the first synchronization. */
  snapshot: Snapshot | null;
  /** Operations that the server has not accepted yet, oldest first. */
  outbox: Operation[];
  /** When the server last reported the entitlement, in epoch milliseconds. */
  entitlementCheckedAt: number;
};

export type MemberState = PersistedState & {
  /** Why the latest synchronization failed, or null if it succeeded. */
  syncError: unknown;
};

export type MemberStore = StoreApi<MemberState>;

const persistedStateSchema = z.object({
  snapshot: z.nullable(
    z.object({
      profile: z.object({ id: z.string() }),
      entitlement: z.object({ status: z.string() }),
      classes: z.array(z.unknown()),
    }),
  ),
  outbox: z.array(z.object({ type: z.enum(OPERATION_TYPES) })),
  entitlementCheckedAt: z.number(),
});

/** `MIGRATIONS[n]` converts the state of version `n` to that of version `n + 1`. */
const MIGRATIONS: Record<number, (state: unknown) => unknown> = {};

function migrateState(state: unknown, version: number): unknown {
  if (version === STORE_VERSION) return state;
  const migrate = MIGRATIONS[version];
  if (!migrate) throw new Error(`No migration exists from member store version ${version}.`);
  return migrateState(migrate(state), version + 1);
}

function mergeState(persistedState: unknown, initialState: MemberState): MemberState {
  if (persistedState === undefined) return initialState;
  persistedStateSchema.parse(persistedState);
  return { ...initialState, ...(persistedState as PersistedState) };
}

/** Returns the hydrated store. If the stored state is unreadable, the store starts empty. */
export async function openMemberStore(storage: KeyValueStorage): Promise<MemberStore> {
  const store = createStore(
    persist<MemberState, [], [], unknown>(
      () => ({ snapshot: null, outbox: [], entitlementCheckedAt: 0, syncError: null }),
      {
        name: MEMBER_STORE_KEY,
        version: STORE_VERSION,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
        partialize: ({ snapshot, outbox, entitlementCheckedAt }): PersistedState => ({
          snapshot,
          outbox,
          entitlementCheckedAt,
        }),
        migrate: migrateState,
        merge: mergeState,
        onRehydrateStorage: () => (_, error) => {
          if (error) useStorageHealth.setState({ hadUnreadableData: true });
        },
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}

const memberDataByState = new WeakMap<MemberState, Snapshot>();

/** Returns what screens show: the snapshot with the outbox applied. It is computed once per state. */
export function selectMemberData(state: MemberState): Snapshot {
  if (!state.snapshot) throw new Error('Member data was read before the first snapshot loaded.');
  const data = memberDataByState.get(state) ?? applyOperations(state.snapshot, state.outbox);
  memberDataByState.set(state, data);
  return data;
}

/** Stores an entitlement that the server has just returned. */
export function storeEntitlement(store: MemberStore, entitlement: Entitlement): void {
  store.setState(({ snapshot }) => ({
    snapshot: snapshot && { ...snapshot, entitlement },
    entitlementCheckedAt: Date.now(),
  }));
}
