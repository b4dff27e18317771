import { useEffect, useState } from 'react';

import { usePlaybackState } from '@/hooks/use-playback-session';
import { usePlayer } from '@/lib/player/player-store';

export const CONTROLS_TIMEOUT_MS = 4000;

type ControlsVisibility = {
  areControlsVisible: boolean;
  toggleControls: () => void;
  /** Shows the controls without a timeout, which would be too short with a screen reader. */
  pinControls: () => void;
  restartTimeout: () => void;
};

/** Hides the full-screen controls while the video plays and they receive no touch. */
export function useControlsVisibility(): ControlsVisibility {
  const isPaused = usePlaybackState((state) => state.isPaused);
  const isLoading = usePlaybackState((state) => state.status === 'loading');
  const isScrubbing = usePlayer((player) => player.scrubSeconds !== null);
  const [visibility, setVisibility] = useState<'visible' | 'hidden' | 'pinned'>('visible');
  const [touchCount, setTouchCount] = useState(0);

  const shouldHide = visibility === 'visible' && !isPaused && !isLoading && !isScrubbing;
  useEffect(() => {
    if (!shouldHide) return;
    const timer = setTimeout(() => setVisibility('hidden'), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [shouldHide, touchCount]);

  return {
    areControlsVisible: visibility !== 'hidden',
    toggleControls: () => setVisibility(visibility === 'hidden' ? 'visible' : 'hidden'),
    pinControls: () => setVisibility('pinned'),
    restartTimeout: () => setTouchCount((count) => count + 1),
  };
}
