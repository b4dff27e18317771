import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { isEntitled } from '@/lib/billing/access';
import type { MemberState } from '@/lib/sync/member-store';

function hasEntitlement({ snapshot }: MemberState): boolean {
  return snapshot !== null && isEntitled(snapshot.entitlement);
}

/**
 * Returns a function that closes the Paywall. It also closes when the entitlement starts in another
 * way, such as an approved pending purchase or a purchase on another device.
 */
export function usePaywallDismissal(): () => void {
  const navigation = useAppNavigation();
  const { memberStore, syncLoop } = useAccount();

  function closePaywall(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const handleMembershipStart = useEffectEvent(closePaywall);
  useEffect(() => {
    // The Paywall may have opened because the stored entitlement is outdated.
    syncLoop.syncInBackground();
    return memberStore.subscribe((state, previousState) => {
      if (hasEntitlement(state) && !hasEntitlement(previousState)) handleMembershipStart();
    });
  }, [memberStore, syncLoop]);

  return closePaywall;
}
