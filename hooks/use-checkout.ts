import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { PURCHASE_RECOVERY_QUERY_KEY } from '@/hooks/use-purchase-recovery';
import { useServices } from '@/hooks/use-services';
import type { Term } from '@/lib/api/generated';
import { isEntitled } from '@/lib/billing/access';
import { showToast } from '@/lib/feedback/toast';
import { storeEntitlement } from '@/lib/sync/member-store';

type Success = 'welcome' | 'termChanged' | 'alreadyMember' | 'restored';
type Notice = 'cancelled' | 'pending' | 'unverified' | 'lapsed' | 'nothingToRestore';

export type Checkout = {
  purchaseTerm: (term: Term) => void;
  restorePurchases: () => void;
  activeAction: 'purchase' | 'restore' | null;
  /** Why the latest action ended without a membership, if it did not fail with `error`. */
  notice: Notice | null;
  error: Error | null;
};

export function useCheckout(onSuccess?: () => void): Checkout {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { memberStore } = useAccount();
  const queryClient = useQueryClient();
  const isMember = useIsEntitled();

  function reportSuccess(success: Success): null {
    showToast(t(`billing.${success}`));
    onSuccess?.();
    return null;
  }

  async function runPurchase(term: Term): Promise<Notice | null> {
    // Asking the server first prevents a second subscription, and a payment it could not verify.
    const current = await billing.getEntitlement();
    storeEntitlement(memberStore, current);
    const isTermChange = isMember && isEntitled(current) && current.store === billing.store;
    if (isEntitled(current) && !isTermChange) return reportSuccess('alreadyMember');

    const result = await billing.purchase(term);
    if (result.status === 'unverified') {
      void queryClient.invalidateQueries({ queryKey: PURCHASE_RECOVERY_QUERY_KEY });
    }
    if (result.status !== 'verified') return result.status;
    storeEntitlement(memberStore, result.entitlement);
    if (!isEntitled(result.entitlement)) return 'lapsed';
    return reportSuccess(isTermChange ? 'termChanged' : 'welcome');
  }

  async function runRestore(): Promise<Notice | null> {
    const entitlement = await billing.restore();
    storeEntitlement(memberStore, entitlement);
    return isEntitled(entitlement) ? reportSuccess('restored') : 'nothingToRestore';
  }

  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: (request: { action: 'purchase'; term: Term } | { action: 'restore' }) =>
      request.action === 'purchase' ? runPurchase(request.term) : runRestore(),
  });

  return {
    purchaseTerm: (term) => mutate({ action: 'purchase', term }),
    restorePurchases: () => mutate({ action: 'restore' }),
    activeAction: isPending ? variables.action : null,
    notice: data ?? null,
    error,
  };
}
