/** Items beyond each edge stay mounted, so that spatial navigation can move to them. */
const OVERSCAN_COUNT = 2;

type ListWindow<Item> = {
  firstVisibleIndex: number;
  mountedItems: { item: Item; index: number }[];
};

/** Scrolls `focusedIndex` to the start of a viewport of `visibleCount` items, where possible. */
export function getListWindow<Item>(
  items: Item[],
  focusedIndex: number,
  visibleCount: number,
): ListWindow<Item> {
  const firstVisibleIndex = Math.max(0, Math.min(focusedIndex, items.length - visibleCount));
  const startIndex = Math.max(0, firstVisibleIndex - OVERSCAN_COUNT);
  const mountedItems = items
    .slice(startIndex, firstVisibleIndex + visibleCount + OVERSCAN_COUNT)
    .map((item, offset) => ({ item, index: startIndex + offset }));
  return { firstVisibleIndex, mountedItems };
}
