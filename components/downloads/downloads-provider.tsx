import type { ReactNode } from 'react';

// PLACEHOLDER
export function DownloadsProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
