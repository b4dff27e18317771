import type { ReactNode } from 'react';

// PLACEHOLDER
export function StorageSection(): ReactNode {
  return null;
}
