import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { StoreApi } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useLogWorkout } from '@/hooks/use-log-workout';
import type { PlaybackRequest } from '@/lib/player/playback-source';
import { getResumeSeconds, type PlaybackState } from '@/lib/player/playback-state';
import { selectMemberData } from '@/lib/sync/member-store';
import { createUpdatedAt } from '@/lib/sync/operation-handler';

const SAVE_INTERVAL_SECONDS = 30;

/** Logs the workout once, and saves the position on pause, close, background and every 30 s. */
export function usePlaybackRecording(
  { classItem, sessionId, isPreview }: PlaybackRequest,
  store: StoreApi<PlaybackState>,
): void {
  const { memberStore, syncLoop } = useAccount();
  const logWorkout = useLogWorkout();

  const queueWorkout = useEffectEvent((secondsWatched: number) =>
    logWorkout({ classItem, startedFromSessionId: sessionId, secondsWatched }),
  );

  const queuePosition = useEffectEvent((positionSeconds: number) => {
    const classId = classItem.id;
    const { playbackPositions } = selectMemberData(memberStore.getState());
    const updatedAt = createUpdatedAt(playbackPositions.find((item) => item.classId === classId));
    const position = { classId, positionSeconds, updatedAt };
    syncLoop.queueOperation({ type: 'setPlaybackPosition', position, classItem });
  });

  useEffect(() => {
    if (isPreview) return;
    let savedState = store.getState();

    function savePosition(): void {
      const state = store.getState();
      // Saving an unchanged position would overwrite a newer one from another device.
      const hasChanged =
        getResumeSeconds(state) !== getResumeSeconds(savedState) ||
        state.isCompleted !== savedState.isCompleted;
      savedState = state;
      if (hasChanged) queuePosition(getResumeSeconds(state));
    }

    const unsubscribeFromStore = store.subscribe((state, previous) => {
      const hasJustCompleted = state.isCompleted && !previous.isCompleted;
      const hasJustPaused = state.isPaused && !previous.isPaused;
      // The interval counts `secondsWatched`, because Android suspends timers in the background.
      const isSaveDue = state.secondsWatched - savedState.secondsWatched >= SAVE_INTERVAL_SECONDS;
      if (hasJustCompleted) queueWorkout(state.secondsWatched);
      if (hasJustCompleted || hasJustPaused || isSaveDue) savePosition();
    });
    const unsubscribeFromFocus = focusManager.subscribe(savePosition);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
      savePosition();
    };
  }, [store, isPreview]);
}
