import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday, type DateKey } from '@/lib/dates/date-key';

const CLOCK_POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** Returns the device's date. It follows midnight and time zone changes. */
export function useToday(): DateKey {
  return useSyncExternalStore(subscribeToClock, getToday);
}

export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}
