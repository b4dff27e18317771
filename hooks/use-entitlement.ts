import { useMemberData } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { isEntitled } from '@/lib/billing/access';

export function useIsEntitled(): boolean {
  return useMemberData((data) => isEntitled(data.entitlement));
}

/** Returns a function that runs `action` for a member, and opens the Paywall for anyone else. */
export function useEntitlementGuard(): (action: () => unknown) => void {
  const hasEntitlement = useIsEntitled();
  const navigation = useAppNavigation();
  return (action) => {
    if (hasEntitlement) action();
    else navigation.navigate('Paywall');
  };
}
