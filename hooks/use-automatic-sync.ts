import { focusManager, onlineManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import type { SyncLoop } from '@/lib/sync/sync-loop';

const SYNC_INTERVAL_MS = 5 * millisecondsInMinute;

/** Synchronizes on start, foreground and reconnect, and periodically while in the foreground. */
export function useAutomaticSync({ syncInBackground }: SyncLoop): void {
  useEffect(() => {
    function syncIf(shouldSync: boolean): void {
      if (shouldSync) syncInBackground();
    }
    syncInBackground();
    const unsubscribeFromFocus = focusManager.subscribe(syncIf);
    const unsubscribeFromNetwork = onlineManager.subscribe(syncIf);
    const interval = setInterval(() => syncIf(focusManager.isFocused()), SYNC_INTERVAL_MS);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      clearInterval(interval);
    };
  }, [syncInBackground]);
}
