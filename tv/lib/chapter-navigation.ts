import type { Chapter } from '@/lib/api/generated';
import { findChapterIndex } from '@/lib/player/chapters';

/** Within this time of a chapter's start, going back selects the chapter before it. */
const RESTART_THRESHOLD_SECONDS = 3;

export function getPreviousChapterStart(chapters: Chapter[], positionSeconds: number): number {
  const index = findChapterIndex(chapters, positionSeconds - RESTART_THRESHOLD_SECONDS);
  return chapters[index]?.startSeconds ?? 0;
}

/** Returns `positionSeconds` in the last chapter, so that an extra key press cannot end a class. */
export function getNextChapterStart(chapters: Chapter[], positionSeconds: number): number {
  return chapters[findChapterIndex(chapters, positionSeconds) + 1]?.startSeconds ?? positionSeconds;
}
