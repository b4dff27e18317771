import type { ReactNode } from 'react';

// PLACEHOLDER
export function ProviderButtons(_: { confirmDisclaimer: () => Promise<boolean> }): ReactNode {
  return null;
}
