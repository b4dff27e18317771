import type { ReactNode } from 'react';

// PLACEHOLDER
export function BoardMenuSection(): ReactNode {
  return null;
}
