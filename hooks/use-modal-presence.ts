import { useEffect } from 'react';
import { create } from 'zustand';

const useModalCount = create(() => 0);

/** Counts the calling sheet or dialog as open while it is mounted. */
export function useModalPresence(): void {
  useEffect(() => {
    useModalCount.setState((count) => count + 1);
    return () => useModalCount.setState((count) => count - 1);
  }, []);
}

export function useIsModalOpen(): boolean {
  return useModalCount((count) => count > 0);
}
