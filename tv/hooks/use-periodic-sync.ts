import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';

/** A TV stays in the foreground for hours, so only polling brings it the phone's changes. */
export function usePeriodicSync(intervalMs: number): void {
  const { syncInBackground } = useAccount().syncLoop;
  useEffect(() => {
    const interval = setInterval(() => {
      if (focusManager.isFocused()) syncInBackground();
    }, intervalMs);
    return () => clearInterval(interval);
  }, [syncInBackground, intervalMs]);
}
