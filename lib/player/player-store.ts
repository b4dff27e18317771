import { create } from 'zustand';

import type { ClassItem } from '@/lib/api/generated';
import type { PlaybackRequest } from '@/lib/player/playback-source';

/** With `automatic`, the player fills the screen whenever the window is in landscape. */
export type FullScreenMode = 'automatic' | 'on' | 'off';

type PlayerState = {
  request: PlaybackRequest | null;
  isExpanded: boolean;
  fullScreenMode: FullScreenMode;
  /** The position of the seek bar's thumb during a drag. */
  scrubSeconds: number | null;
  /** The class whose completion summary is shown. */
  completedClass: ClassItem | null;
};

const CLOSED_STATE: PlayerState = {
  request: null,
  isExpanded: false,
  fullScreenMode: 'automatic',
  scrubSeconds: null,
  completedClass: null,
};

/** What the player above the navigator shows. Its playback session holds the media's state. */
export const usePlayer = create(() => CLOSED_STATE);

/** Requests with the same key share one playback session. */
export function getRequestKey({ classItem, isPreview }: PlaybackRequest): string {
  return `${isPreview ? 'preview' : 'class'}:${classItem.id}`;
}

export function isRequestOpen(request: PlaybackRequest): boolean {
  const current = usePlayer.getState().request;
  return current !== null && getRequestKey(current) === getRequestKey(request);
}

export function openPlayer(request: PlaybackRequest): void {
  const previous = isRequestOpen(request) ? usePlayer.getState().request : null;
  const sessionId = request.sessionId ?? previous?.sessionId;
  // A changed title or cover would change the video source, which creates a new player.
  const { classItem } = previous ?? request;
  usePlayer.setState({
    ...CLOSED_STATE,
    request: { ...request, classItem, sessionId },
    isExpanded: true,
  });
}

export function closePlayer(): void {
  usePlayer.setState(CLOSED_STATE);
}

export function expandPlayer(): void {
  usePlayer.setState({ isExpanded: true });
}

/** Docks a class in the mini player. A preview closes instead. */
export function minimizePlayer(): void {
  if (usePlayer.getState().request?.isPreview) closePlayer();
  else usePlayer.setState({ isExpanded: false, fullScreenMode: 'automatic', scrubSeconds: null });
}

export function showCompletionSummary(completedClass: ClassItem): void {
  usePlayer.setState({ ...CLOSED_STATE, completedClass });
}

export function setFullScreenMode(fullScreenMode: FullScreenMode): void {
  usePlayer.setState({ fullScreenMode });
}

export function setScrubSeconds(scrubSeconds: number | null): void {
  usePlayer.setState({ scrubSeconds });
}
