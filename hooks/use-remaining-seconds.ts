import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Counts down to `deadline`, in epoch milliseconds, and stops at 0. */
export function useRemainingSeconds(deadline: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
