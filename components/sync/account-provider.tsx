import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { AccountContext } from '@/hooks/use-account';
import { useAutomaticSync } from '@/hooks/use-automatic-sync';
import { createPersistOptions, createQueryClient } from '@/lib/api/query-client';
import type { Account } from '@/lib/auth/session';

type Props = { account: Account; children: ReactNode };

/** Gives an account its own query cache and keeps it synchronized. Key it by `account.token`. */
export function AccountProvider({ account, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useAutomaticSync(account.syncLoop);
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
