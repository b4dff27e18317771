import type { ReactNode } from 'react';

// PLACEHOLDER
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
