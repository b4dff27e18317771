import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ClassItem, Snapshot } from '@/lib/api/generated';
import type { Account } from '@/lib/auth/session';
import { selectMemberData, type MemberState } from '@/lib/sync/member-store';
import type { SyncLoop } from '@/lib/sync/sync-loop';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider.');
  return account;
}

export function useMemberState<Value>(selector: (state: MemberState) => Value): Value {
  return useStore(useAccount().memberStore, selector);
}

/** Reads member data, unsent changes included. `selector` must not create an object or array. */
export function useMemberData<Value>(selector: (data: Snapshot) => Value): Value {
  return useMemberState((state) => selector(selectMemberData(state)));
}

/** Returns the summaries of the classes that the member data refers to. */
export function useClassesById(): Map<number, ClassItem> {
  const classes = useMemberData((data) => data.classes);
  return new Map(classes.map((classItem) => [classItem.id, classItem]));
}

export function useQueueOperation(): SyncLoop['queueOperation'] {
  return useAccount().syncLoop.queueOperation;
}
