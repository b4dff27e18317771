import type { Entitlement } from '@/lib/api/generated';

export type MembershipState = Entitlement['status'] | 'trialEnding' | 'ending';

/** Refines the entitlement's status by whether renewal is turned off. */
export function getMembershipState({ status, willRenew }: Entitlement): MembershipState {
  if (status === 'trial' && !willRenew) return 'trialEnding';
  if (status === 'active' && !willRenew) return 'ending';
  return status;
}
