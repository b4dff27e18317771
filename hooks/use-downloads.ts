import type { ClassItem } from '@/lib/api/generated';
// PLACEHOLDER
/** The classes whose downloads are ready. */
export function useDownloadedClasses(): ClassItem[] {
  return [];
}

/** The formatted size of all ready downloads, such as "1.2 GB", or undefined if there is none. */
export function useDownloadsSizeLabel(): string | undefined {
  return undefined;
}
