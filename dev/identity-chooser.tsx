import type { ReactNode } from 'react';

// PLACEHOLDER
export function IdentityChooser(): ReactNode {
  return null;
}
