import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePeriodicSync } from '@/hooks/use-periodic-sync';
import type { SyncLoop } from '@/lib/sync/sync-loop';

/** Synchronizes on start, foreground and reconnect, and every `intervalMs` in the foreground. */
export function useAutomaticSync(syncLoop: SyncLoop, intervalMs: number): void {
  usePeriodicSync(syncLoop, intervalMs);
  useEffect(() => {
    function handleAvailabilityChange(isAvailable: boolean): void {
      if (isAvailable) syncLoop.syncInBackground();
    }
    syncLoop.syncInBackground();
    const unsubscribeFromFocus = focusManager.subscribe(handleAvailabilityChange);
    const unsubscribeFromNetwork = onlineManager.subscribe(handleAvailabilityChange);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [syncLoop]);
}
