import type { ClassItem } from '@/lib/api/generated';
// PLACEHOLDER
export function useFavourite(_: ClassItem): {
  isFavourite: boolean;
  toggleFavourite: () => Promise<void>;
} {
  return { isFavourite: false, toggleFavourite: async () => {} };
}
