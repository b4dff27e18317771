import { usePlaybackState } from '@/hooks/use-playback-session';
import { findChapterIndex, type ChapterRange } from '@/lib/player/chapters';
import { usePlayer } from '@/lib/player/player-store';

type Timeline = {
  positionSeconds: number;
  durationSeconds: number;
  chapters: ChapterRange[];
  /** The chapter at `positionSeconds`, numbered from 1. */
  chapter: (ChapterRange & { number: number }) | undefined;
};

/** Returns the position to display, in whole seconds. It re-renders its caller once a second. */
export function usePlaybackTimeline(): Timeline {
  const playedSeconds = usePlaybackState((state) => Math.floor(state.positionSeconds));
  const durationSeconds = usePlaybackState((state) => Math.floor(state.durationSeconds));
  const chapters = usePlaybackState((state) => state.chapters);
  const positionSeconds = usePlayer((player) => player.scrubSeconds) ?? playedSeconds;
  const chapterIndex = findChapterIndex(chapters, positionSeconds);
  const range = chapters[chapterIndex];
  const chapter = range && { ...range, number: chapterIndex + 1 };
  return { positionSeconds, durationSeconds, chapters, chapter };
}
