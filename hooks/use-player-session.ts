import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloadQueue } from '@/hooks/use-downloads';
import { usePlaybackSession, type PlaybackSession } from '@/hooks/use-playback-session';
import { useResumePosition } from '@/hooks/use-resume-position';
import { SubscriptionRequiredError, type PlaybackRequest } from '@/lib/player/playback-source';
import { closePlayer, showCompletionSummary, usePlayer } from '@/lib/player/player-store';
import { loadPreferredSource } from '@/lib/player/source-loader';

/** Connects a playback session to downloads, the Paywall and the completion summary. */
export function usePlayerSession(request: PlaybackRequest): PlaybackSession {
  const account = useAccount();
  const navigation = useAppNavigation();
  const { findLocalSource } = useDownloadQueue();
  const session = usePlaybackSession(request, () =>
    loadPreferredSource(request, account, findLocalSource),
  );
  const resumeSeconds = useResumePosition(request.classItem.id);
  const isExpanded = usePlayer((player) => player.isExpanded);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const hasEnded = useStore(session.store, ({ status }) => status === 'ended');
  const isRefused = useStore(
    session.store,
    ({ error }) => error instanceof SubscriptionRequiredError,
  );

  // A new request for the open class continues it on the same player.
  const continuePlayback = useEffectEvent(({ startSeconds }: PlaybackRequest) => {
    const { isPaused, isCompleted } = session.store.getState();
    if (startSeconds !== undefined) session.seekTo(startSeconds);
    // Another device may have continued the class since it was paused on this one.
    else if (isPaused && !isCompleted && resumeSeconds > 0) session.seekTo(resumeSeconds);
    if (session.store.getState().status === 'failed') void session.loadVideo();
    else session.setPaused(false);
  });
  useEffect(() => continuePlayback(request), [request]);

  // A class that ends in the mini player or in picture in picture waits until the player is visible.
  const isSummaryDue = hasEnded && isExpanded && isInForeground && !request.isPreview;
  useEffect(() => {
    if (isSummaryDue) showCompletionSummary(request.classItem);
  }, [isSummaryDue, request.classItem]);

  useEffect(() => {
    if (!isRefused) return;
    closePlayer();
    navigation.navigate('Paywall');
  }, [isRefused, navigation]);

  return session;
}
