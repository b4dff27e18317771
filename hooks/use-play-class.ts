import { useEntitlementGuard } from '@/hooks/use-entitlement';
import type { ClassItem } from '@/lib/api/generated';
import type { PlaybackRequest } from '@/lib/player/playback-source';
import { isRequestOpen, openPlayer } from '@/lib/player/player-store';

type PlayOptions = Pick<PlaybackRequest, 'sessionId' | 'startSeconds'>;

type PlayActions = {
  /** Opens the player for a member, and the Paywall for anyone else. */
  playClass: (classItem: ClassItem, options?: PlayOptions) => void;
  playPreview: (classItem: ClassItem) => void;
};

export function usePlayClass(): PlayActions {
  const guardEntitlement = useEntitlementGuard();
  return {
    playClass: (classItem, options) => {
      const request = { classItem, ...options };
      // A class in progress can be finished after the entitlement has lapsed.
      if (isRequestOpen(request)) openPlayer(request);
      else guardEntitlement(() => openPlayer(request));
    },
    playPreview: (classItem) => openPlayer({ classItem, isPreview: true }),
  };
}
