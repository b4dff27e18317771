import { secondsInMinute } from 'date-fns/constants';

import type { Chapter } from '@/lib/api/generated';

type TimeRange = { startSeconds: number; endSeconds: number };

export type ChapterRange = Chapter & TimeRange;

/** Gives each chapter its end, and drops those that start at or after `durationSeconds`. */
export function listChapterRanges(chapters: Chapter[], durationSeconds: number): ChapterRange[] {
  return chapters
    .filter(({ startSeconds }) => startSeconds < durationSeconds)
    .map((chapter, index, playable) => ({
      ...chapter,
      endSeconds: playable[index + 1]?.startSeconds ?? durationSeconds,
    }));
}

/** Divides the whole duration at each chapter's start. Without chapters there is one segment. */
export function listSegments(chapters: Chapter[], durationSeconds: number): TimeRange[] {
  const starts = [...new Set([0, ...chapters.map(({ startSeconds }) => startSeconds)])];
  return starts.map((startSeconds, index) => ({
    startSeconds,
    endSeconds: starts[index + 1] ?? durationSeconds,
  }));
}

/** Returns the index of the chapter at `positionSeconds`, or -1 if none has started. */
export function findChapterIndex(chapters: Chapter[], positionSeconds: number): number {
  return chapters.filter(({ startSeconds }) => startSeconds <= positionSeconds).length - 1;
}

/** Returns how much of `range` lies before `positionSeconds`, from 0 to 1. */
export function getElapsedFraction(
  { startSeconds, endSeconds }: TimeRange,
  positionSeconds: number,
): number {
  if (positionSeconds >= endSeconds) return 1;
  return Math.max(0, (positionSeconds - startSeconds) / (endSeconds - startSeconds));
}

/** Returns the chapter's duration in whole minutes, at least 1. */
export function getChapterMinutes({ startSeconds, endSeconds }: ChapterRange): number {
  return Math.max(1, Math.round((endSeconds - startSeconds) / secondsInMinute));
}
