import type { ReactNode } from 'react';

// PLACEHOLDER
export function PlayerHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
