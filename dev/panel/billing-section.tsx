import type { ReactNode } from 'react';

// PLACEHOLDER
export function BillingSection(_: { account: import('@/lib/auth/session').Account }): ReactNode {
  return null;
}
