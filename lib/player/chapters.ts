import type { Chapter } from '@/lib/api/generated';

export type ChapterRange = Chapter & { endSeconds: number };

/** Gives each chapter its end, and drops those that start at or after `durationSeconds`. */
export function listChapterRanges(chapters: Chapter[], durationSeconds: number): ChapterRange[] {
  return chapters
    .filter(({ startSeconds }) => startSeconds < durationSeconds)
    .map((chapter, index, playable) => ({
      ...chapter,
      endSeconds: playable[index + 1]?.startSeconds ?? durationSeconds,
    }));
}

/** Returns the index of the chapter at `positionSeconds`, or -1 if none has started. */
export function findChapterIndex(chapters: Chapter[], positionSeconds: number): number {
  return chapters.filter(({ startSeconds }) => startSeconds <= positionSeconds).length - 1;
}

/** Returns how much of `range` lies before `positionSeconds`, from 0 to 1. */
export function getElapsedFraction(
  { startSeconds, endSeconds }: Pick<ChapterRange, 'startSeconds' | 'endSeconds'>,
  positionSeconds: number,
): number {
  if (positionSeconds >= endSeconds) return 1;
  return Math.max(0, (positionSeconds - startSeconds) / (endSeconds - startSeconds));
}
