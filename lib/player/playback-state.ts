import type { ChapterRange } from '@/lib/player/chapters';
import type { PlaybackRequest, PlaybackSource } from '@/lib/player/playback-source';

export const SKIP_SECONDS = 15;
export const PREVIEW_SECONDS = 30;
const COMPLETION_FRACTION = 0.9;
/** A larger step between two time updates is a seek, such as one from the lock screen. */
const MAX_PLAYED_STEP_SECONDS = 2;

export type PlaybackStatus = 'loading' | 'ready' | 'buffering' | 'ended' | 'failed';

export type PlaybackState = {
  status: PlaybackStatus;
  /** False while loading or buffering too, if playback continues afterwards. */
  isPaused: boolean;
  source: PlaybackSource | null;
  chapters: ChapterRange[];
  /** The cause of the `failed` status. */
  error: unknown;
  positionSeconds: number;
  /** The nominal duration, until the media reports its own. */
  durationSeconds: number;
  secondsWatched: number;
  /** True from the moment that the position first reaches 90% of the duration. */
  isCompleted: boolean;
};

export function createPlaybackState(
  { classItem, startSeconds, isPreview }: PlaybackRequest,
  resumeSeconds: number,
): PlaybackState {
  return {
    status: 'loading',
    isPaused: false,
    source: null,
    chapters: [],
    error: null,
    positionSeconds: isPreview ? 0 : (startSeconds ?? resumeSeconds),
    durationSeconds: isPreview ? PREVIEW_SECONDS : classItem.durationMin * 60,
    secondsWatched: 0,
    isCompleted: false,
  };
}

/** Returns true if the media has loaded, and has neither ended nor failed. */
export function isInProgress({ status }: PlaybackState): boolean {
  return status === 'ready' || status === 'buffering';
}

export function isWaitingForMedia({ status }: PlaybackState): boolean {
  return status === 'loading' || status === 'buffering';
}

/** Applies a position that the player reported. A loading or failed player reports 0. */
export function applyTimeUpdate(state: PlaybackState, positionSeconds: number): PlaybackState {
  const stepSeconds = positionSeconds - state.positionSeconds;
  if (!isInProgress(state) || stepSeconds === 0) return state;
  const wasPlayed = !state.isPaused && stepSeconds > 0 && stepSeconds <= MAX_PLAYED_STEP_SECONDS;
  return {
    ...state,
    positionSeconds,
    secondsWatched: state.secondsWatched + (wasPlayed ? stepSeconds : 0),
    isCompleted:
      state.isCompleted || positionSeconds >= state.durationSeconds * COMPLETION_FRACTION,
  };
}

/** Returns the position to save. A completed class starts from the beginning the next time. */
export function getResumeSeconds({ isCompleted, positionSeconds }: PlaybackState): number {
  return isCompleted ? 0 : Math.floor(positionSeconds);
}
