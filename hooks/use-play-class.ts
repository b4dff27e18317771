import type { ClassItem } from '@/lib/api/generated';
// PLACEHOLDER
export function usePlayClass(): {
  playClass: (
    classItem: ClassItem,
    options?: { sessionId?: string; startSeconds?: number },
  ) => void;
  playPreview: (classItem: ClassItem) => void;
} {
  return { playClass: () => {}, playPreview: () => {} };
}
