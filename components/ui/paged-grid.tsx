import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { InlineLoadError } from '@/components/ui/inline-load-error';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { TileSkeleton } from '@/components/ui/tile-skeleton';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const MIN_TILE_WIDTH = { phone: 130, tablet: 210 };
const CELL_INSET = spacing.gapStack / 2;
const FIRST_PAGE_SKELETON_ROWS = 4;

type Props<Item> = {
  /** Undefined while the first page loads, which shows skeleton tiles. */
  items: Item[] | undefined;
  renderTile: (item: Item) => ReactNode;
  /** The query that supplies further pages. Omit it if `items` is complete. */
  query?: Pick<
    UseInfiniteQueryResult<unknown, unknown>,
    'error' | 'fetchNextPage' | 'hasNextPage' | 'isFetching' | 'isFetchNextPageError'
  >;
  /** Scrolls with the tiles, inside the screen margin. */
  header?: ReactNode;
  /** Shown if `items` is an empty array. */
  emptyState: ReactNode;
  /** The grid scrolls to the top when this changes, for example with the search text. */
  resetKey?: string;
  minTileWidth?: number;
  skeletonAspectRatio?: number;
};

/**
 * Returns a key that changes whenever `itemCount` decreases. FlashList 2.0.2 throws if the layout
 * event of a tile arrives after that tile's index is gone, which remounting the list avoids.
 */
function useListKey(itemCount: number): number {
  const [state, setState] = useState({ itemCount, key: 0 });
  if (itemCount !== state.itemCount) {
    setState({ itemCount, key: itemCount < state.itemCount ? state.key + 1 : state.key });
  }
  return state.key;
}

/** A virtualized grid with as many columns as fit. It loads the next page near its end. */
export function PagedGrid<Item extends { id: number }>(props: Props<Item>): ReactNode {
  const { items, renderTile, query, header, emptyState, resetKey } = props;
  const { fontScale } = useWindowDimensions();
  const { width, isWide, screenInset } = useLayout();
  const listRef = useRef<FlashListRef<Item>>(null);
  const listKey = useListKey(items?.length ?? 0);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  // FlashList reports the end once, so the request is kept until any background refetch is over.
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  const canFetchNextPage = query?.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const shouldFetchNextPage = canFetchNextPage && itemCountAtEnd === items?.length;
  const fetchNextPage = query?.fetchNextPage;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage?.();
  }, [shouldFetchNextPage, fetchNextPage]);

  const minTileWidth = props.minTileWidth ?? MIN_TILE_WIDTH[isWide ? 'tablet' : 'phone'];
  const gridInset = screenInset - CELL_INSET;
  const minCellWidth = minTileWidth * Math.max(1, fontScale) + 2 * CELL_INSET;
  const columnCount = Math.max(1, Math.floor((width - 2 * gridInset) / minCellWidth));
  const skeleton = { columnCount, aspectRatio: props.skeletonAspectRatio };

  function renderFooter(): ReactNode {
    if (!items) return <SkeletonTiles {...skeleton} rowCount={FIRST_PAGE_SKELETON_ROWS} />;
    if (items.length === 0) return emptyState;
    if (query?.isFetchNextPageError && !query.isFetching) {
      return <InlineLoadError error={query.error} onRetry={query.fetchNextPage} />;
    }
    return query?.hasNextPage && <SkeletonTiles {...skeleton} rowCount={1} />;
  }

  return (
    <FlashList
      key={listKey}
      ref={listRef}
      testID="paged-grid"
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<>{renderFooter()}</>}
      ListFooterComponentStyle={styles.cell}
      onEndReached={() => setItemCountAtEnd(items?.length ?? null)}
      onEndReachedThreshold={1}
      // FlashList would otherwise follow a tile that also occurs in the next search's results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: gridInset }}
    />
  );
}

type SkeletonProps = { rowCount: number; columnCount: number; aspectRatio?: number };

function SkeletonTiles({ rowCount, columnCount, aspectRatio }: SkeletonProps): ReactNode {
  return (
    <SkeletonGroup style={styles.skeletonRows}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="gapStack">
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <TileSkeleton key={columnIndex} aspectRatio={aspectRatio} />
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_INSET, minHeight: spacing.gapInline },
  cell: { flexGrow: 1, paddingHorizontal: CELL_INSET, paddingBottom: spacing.insetCard },
  skeletonRows: { gap: spacing.insetScreen },
});
