import { useEffect, useEffectEvent } from 'react';

import { getRemoteKey, type RemoteKey } from '@/tv/lib/remote-keys';

export type RemoteKeyHandlers = Partial<Record<RemoteKey, () => void>>;

const REPEATING_KEYS: RemoteKey[] = ['rewind', 'fastForward'];

export function useRemoteKeys(handlers: RemoteKeyHandlers, isEnabled: boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const key = getRemoteKey(event);
    if (!key || !handlers[key]) return;
    event.preventDefault();
    if (!event.repeat || REPEATING_KEYS.includes(key)) handlers[key]();
  });

  useEffect(() => {
    if (!isEnabled) return;
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [isEnabled]);
}
