import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactNode } from 'react';

import { AccountContext } from '@/hooks/use-account';
import { useAutomaticSync } from '@/hooks/use-automatic-sync';
import { createPersistOptions, createQueryClient } from '@/lib/api/query-client';
import type { Account } from '@/lib/auth/session';

const DEFAULT_SYNC_INTERVAL_MS = 5 * millisecondsInMinute;

type Props = { account: Account; syncIntervalMs?: number; children: ReactNode };

/** Gives an account its own query cache and keeps it synchronized. Key it by `account.token`. */
export function AccountProvider({ account, syncIntervalMs, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useAutomaticSync(account.syncLoop, syncIntervalMs ?? DEFAULT_SYNC_INTERVAL_MS);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={createPersistOptions(account.storage)}
      >
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
