/** Options that make a generated `…InfiniteOptions()` query follow `nextCursor`. */
export const cursorPaging = {
  initialPageParam: {},
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
