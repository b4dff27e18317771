import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { SyncLoop } from '@/lib/sync/sync-loop';

/** Synchronizes every `intervalMs` while the app is in the foreground. */
export function usePeriodicSync({ syncInBackground }: SyncLoop, intervalMs: number): void {
  useEffect(() => {
    const interval = setInterval(() => {
      if (focusManager.isFocused()) syncInBackground();
    }, intervalMs);
    return () => clearInterval(interval);
  }, [syncInBackground, intervalMs]);
}
