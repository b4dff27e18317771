import fc from 'fast-check';

import { getListWindow } from '@/tv/lib/list-window';

const items = Array.from({ length: 100 }, (_, index) => `item ${index}`);

it.each([
  [10, 10],
  [99, 96],
])('scrolls focused index %i to first visible index %i', (focusedIndex, expected) => {
  expect(getListWindow(items, focusedIndex, 4).firstVisibleIndex).toBe(expected);
});

it('does not scroll a list that fits', () => {
  expect(getListWindow(items.slice(0, 3), 2, 4).firstVisibleIndex).toBe(0);
});

it('mounts only the items near the viewport', () => {
  expect(getListWindow(items, 50, 4).mountedItems).toHaveLength(8);
});

it('always mounts the focused item and both of its neighbours', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 98 }),
      fc.integer({ min: 1, max: 6 }),
      (focusedIndex, visibleCount) => {
        const { mountedItems } = getListWindow(items, focusedIndex, visibleCount);
        for (const index of [focusedIndex - 1, focusedIndex, focusedIndex + 1]) {
          expect(mountedItems).toContainEqual({ item: items[index], index });
        }
      },
    ),
  );
});
