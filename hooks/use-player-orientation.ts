import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { usePlayer, type FullScreenMode } from '@/lib/player/player-store';
import type { OrientationMode } from '@/lib/services/orientation-lock';

const ORIENTATION_BY_MODE: Record<FullScreenMode, OrientationMode> = {
  automatic: 'any',
  on: 'landscape',
  off: 'portrait',
};

/** Lets a phone rotate while the player is expanded, and returns it to portrait afterwards. */
export function usePlayerOrientation(): void {
  const { orientationLock, reportError } = useServices();
  const orientation = usePlayer(({ isExpanded, fullScreenMode }) =>
    isExpanded ? ORIENTATION_BY_MODE[fullScreenMode] : 'portrait',
  );

  useEffect(() => {
    orientationLock.setMode(orientation).catch(reportError);
  }, [orientationLock, reportError, orientation]);

  useEffect(
    () => () => void orientationLock.setMode('portrait').catch(reportError),
    [orientationLock, reportError],
  );
}
