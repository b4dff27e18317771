import type { InfiniteData } from '@tanstack/react-query';

/** Options that make a generated `…InfiniteOptions()` query follow `nextCursor`. */
export const cursorPaging = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap((page) => page.items);
}
