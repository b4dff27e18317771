import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePlaybackRecording } from '@/hooks/use-playback-recording';
import { useResumePosition } from '@/hooks/use-resume-position';
import {
  createPlaybackController,
  stopTimeUpdates,
  type PlaybackController,
} from '@/lib/player/playback-controller';
import { fetchPlaybackSource, type PlaybackRequest } from '@/lib/player/playback-source';
import { createPlaybackState, type PlaybackState } from '@/lib/player/playback-state';

export type PlaybackSession = PlaybackController & {
  request: PlaybackRequest;
  player: VideoPlayer;
};

/**
 * Plays one request from mount to unmount, so give the calling component a `key` per request. It
 * must always render a `VideoView` for `player`, and can share the result through `PlaybackContext`.
 */
export function usePlaybackSession(
  request: PlaybackRequest,
  loadSource = fetchPlaybackSource,
): PlaybackSession {
  const { id, title, coachName, coverUrl } = request.classItem;
  const resumeSeconds = useResumePosition(id);
  const [controller] = useState(() =>
    createPlaybackController(createPlaybackState(request, resumeSeconds), () =>
      loadSource(request),
    ),
  );
  const uri = useStore(controller.store, (state) => state.source?.uri);
  const metadata = { title, artist: coachName, artwork: coverUrl };
  const player = useVideoPlayer(uri ? { uri, metadata } : null, (newPlayer) => {
    const isFullClass = uri !== undefined && !request.isPreview;
    newPlayer.staysActiveInBackground = isFullClass;
    newPlayer.showNowPlayingNotification = isFullClass;
    newPlayer.allowsExternalPlayback = true;
  });

  usePlaybackRecording(request, controller.store);

  useEffect(() => void controller.loadVideo(), [controller]);

  useEffect(() => (uri ? controller.attachPlayer(player) : undefined), [controller, player, uri]);

  // A layout effect cleans up before `useVideoPlayer` releases the player, after which it throws.
  useLayoutEffect(() => () => stopTimeUpdates(player), [player]);

  return { ...controller, request, player };
}

export const PlaybackContext = createContext<PlaybackSession | null>(null);

export function usePlayback(): PlaybackSession {
  const session = use(PlaybackContext);
  if (!session) throw new Error('usePlayback requires a PlaybackContext provider.');
  return session;
}

/** The position changes four times a second, so select it only in components that show it. */
export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(usePlayback().store, selector);
}
