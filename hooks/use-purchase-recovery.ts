import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import type { Entitlement } from '@/lib/api/generated';
import { isEntitled } from '@/lib/billing/access';
import { showToast } from '@/lib/feedback/toast';
import { selectMemberData, storeEntitlement } from '@/lib/sync/member-store';

export const PURCHASE_RECOVERY_QUERY_KEY = ['purchaseRecovery'];
const RETRY_COUNT = 8;

/**
 * Completes interrupted and pending purchases. As a query, it runs on start, foreground and
 * reconnect, and retries with backoff. It also runs when the store reports a change.
 */
export function usePurchaseRecovery(): void {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { memberStore } = useAccount();

  async function recoverPurchases(): Promise<Entitlement | null> {
    const entitlement = await billing.recoverPurchases();
    if (!entitlement) return null;
    const wasEntitled = isEntitled(selectMemberData(memberStore.getState()).entitlement);
    storeEntitlement(memberStore, entitlement);
    // The App Store also reports each renewal as an unfinished transaction.
    if (isEntitled(entitlement) && !wasEntitled) showToast(t('billing.welcome'));
    return entitlement;
  }

  const { refetch } = useQuery({
    queryKey: PURCHASE_RECOVERY_QUERY_KEY,
    queryFn: recoverPurchases,
    staleTime: 0,
    retry: RETRY_COUNT,
  });

  useEffect(() => billing.subscribeToPurchases(() => void refetch()), [billing, refetch]);
}
