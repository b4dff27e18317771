import type { StatusChangeEventPayload, VideoPlayer } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';

import { listChapterRanges } from '@/lib/player/chapters';
import type { PlaybackSource } from '@/lib/player/playback-source';
import { applyTimeUpdate, isInProgress, type PlaybackState } from '@/lib/player/playback-state';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
const START_TOLERANCE_SECONDS = 1;
/** iOS buffers indefinitely on a lost connection instead of reporting an error. */
export const BUFFERING_TIMEOUT_MS = 30_000;

export type PlaybackController = {
  store: StoreApi<PlaybackState>;
  /** Gets a new source and continues at the current position. It also retries after a failure. */
  loadVideo: () => Promise<void>;
  setPaused: (isPaused: boolean) => void;
  seekTo: (positionSeconds: number) => void;
  seekBy: (offsetSeconds: number) => void;
  /** Drives `player`, which was created for the store's `source`. Returns the detach function. */
  attachPlayer: (player: VideoPlayer) => () => void;
};

export function stopTimeUpdates(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0;
}

export function createPlaybackController(
  initialState: PlaybackState,
  loadSource: () => Promise<PlaybackSource>,
): PlaybackController {
  const store = createStore(() => initialState);
  const { getState, setState } = store;
  let attachedPlayer: VideoPlayer | null = null;
  let bufferingTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadVideo(): Promise<void> {
    setState({ status: 'loading', isPaused: false, source: null, error: null });
    try {
      const source = await loadSource();
      const chapters = listChapterRanges(source.chapters, getState().durationSeconds);
      setState({ source, chapters });
    } catch (error) {
      setState({ status: 'failed', isPaused: true, error });
    }
  }

  function setPaused(isPaused: boolean): void {
    if (getState().status === 'failed') return;
    if (getState().status === 'ended' && !isPaused) {
      // Playing an ended class again is a new workout.
      seekTo(0);
      setState({ isCompleted: false, secondsWatched: 0 });
    }
    setState({ isPaused });
    if (!isInProgress(getState())) return;
    if (isPaused) attachedPlayer?.pause();
    else attachedPlayer?.play();
  }

  function seekTo(targetSeconds: number): void {
    const { status, durationSeconds } = getState();
    const positionSeconds = Math.min(Math.max(targetSeconds, 0), durationSeconds);
    setState({ positionSeconds, status: status === 'ended' ? 'ready' : status });
    if (attachedPlayer && isInProgress(getState())) attachedPlayer.currentTime = positionSeconds;
  }

  function handleFailure(error: unknown): void {
    const { status, source } = getState();
    if (status === 'loading' && source?.fallbackUri) {
      setState({ source: { uri: source.fallbackUri, chapters: source.chapters } });
      return;
    }
    setState({ status: 'failed', isPaused: true, error });
    attachedPlayer?.pause();
  }

  function startBufferingTimer(): void {
    clearTimeout(bufferingTimer);
    bufferingTimer = setTimeout(
      () => handleFailure(new Error(`The video buffered for ${BUFFERING_TIMEOUT_MS} ms.`)),
      BUFFERING_TIMEOUT_MS,
    );
  }

  function startPlayback(player: VideoPlayer): void {
    const { source, positionSeconds, isPaused } = getState();
    const durationSeconds = player.duration > 0 ? player.duration : getState().durationSeconds;
    const chapters = listChapterRanges(source?.chapters ?? [], durationSeconds);
    // A position saved for a video that has been replaced by a shorter one must not complete it.
    const startSeconds = positionSeconds < durationSeconds ? positionSeconds : 0;
    setState({ status: 'ready', positionSeconds: startSeconds, durationSeconds, chapters });
    if (Math.abs(player.currentTime - startSeconds) > START_TOLERANCE_SECONDS) seekTo(startSeconds);
    if (!isPaused) player.play();
  }

  function handleStatusChange(player: VideoPlayer, event: StatusChangeEventPayload): void {
    const { status } = getState();
    clearTimeout(bufferingTimer);
    if (status === 'failed' || status === 'ended') return;
    if (event.status === 'error') {
      handleFailure(event.error);
    } else if (event.status !== 'readyToPlay') {
      if (status === 'ready') setState({ status: 'buffering' });
      startBufferingTimer();
    } else if (status === 'loading') {
      startPlayback(player);
    } else {
      setState({ status: 'ready' });
    }
  }

  /** Follows the lock screen and calls. Buffering also reports `isPlaying: false`. */
  function handlePlayingChange(isPlaying: boolean): void {
    if (getState().status === 'ready') setState({ isPaused: !isPlaying });
  }

  function handleEnd(): void {
    if (!isInProgress(getState())) return;
    clearTimeout(bufferingTimer);
    const positionSeconds = getState().durationSeconds;
    setState({ status: 'ended', isPaused: true, isCompleted: true, positionSeconds });
  }

  function attachPlayer(player: VideoPlayer): () => void {
    attachedPlayer = player;
    const subscriptions = [
      player.addListener('statusChange', (event) => handleStatusChange(player, event)),
      player.addListener('playingChange', ({ isPlaying }) => handlePlayingChange(isPlaying)),
      player.addListener('playToEnd', handleEnd),
      player.addListener('timeUpdate', ({ currentTime }) =>
        setState((state) => applyTimeUpdate(state, currentTime)),
      ),
    ];
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    // Seeking before the media loads avoids buffering its beginning first.
    player.currentTime = getState().positionSeconds;
    handleStatusChange(player, { status: player.status });
    return () => {
      attachedPlayer = null;
      clearTimeout(bufferingTimer);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  return {
    store,
    loadVideo,
    setPaused,
    seekTo,
    seekBy: (offsetSeconds) => seekTo(getState().positionSeconds + offsetSeconds),
    attachPlayer,
  };
}
