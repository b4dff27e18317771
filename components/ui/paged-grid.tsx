import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { aspectRatios, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { getErrorMessage } from '@/lib/api/errors';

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

/** A virtualized grid with as many columns as fit. It loads the next page near its end. */
export function PagedGrid<Item extends { id: number }>(props: Props<Item>): ReactNode {
  const { items, renderTile, query, header, emptyState, resetKey } = props;
  const { fontScale } = useWindowDimensions();
  const { width, isWide, screenInset } = useLayout();
  const listRef = useRef<FlashListRef<Item>>(null);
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
  const skeleton = { columnCount, aspectRatio: props.skeletonAspectRatio ?? aspectRatios.cover };

  function renderFooter(): ReactNode {
    if (!items) return <SkeletonTiles {...skeleton} rowCount={FIRST_PAGE_SKELETON_ROWS} />;
    if (items.length === 0) return emptyState;
    if (query?.isFetchNextPageError && !query.isFetching) {
      return <NextPageError error={query.error} onRetry={() => void query.fetchNextPage()} />;
    }
    return query?.hasNextPage && <SkeletonTiles {...skeleton} rowCount={1} />;
  }

  return (
    <FlashList
      ref={listRef}
      testID="paged-grid"
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<>{renderFooter()}</>}
      ListFooterComponentStyle={[styles.cell, styles.footer]}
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

type SkeletonProps = { rowCount: number; columnCount: number; aspectRatio: number };

function SkeletonTiles({ rowCount, columnCount, aspectRatio }: SkeletonProps): ReactNode {
  return (
    <SkeletonGroup style={styles.skeletonRows}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap="gapStack">
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <Column key={columnIndex} flex gap="gapInline">
              <Skeleton style={{ aspectRatio }} />
              <Skeleton style={styles.skeletonTitle} />
              <Skeleton style={styles.skeletonMetadata} />
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

function NextPageError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="gapStack">
      <Text role="alert" variant="bodySmall" color="textSubtle" isCentered>
        {getErrorMessage(error)}
      </Text>
      <Button
        label={t('common.tryAgain')}
        icon="refresh"
        variant="tonal"
        size="small"
        onPress={onRetry}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_INSET, minHeight: spacing.gapInline },
  cell: { paddingHorizontal: CELL_INSET, paddingBottom: spacing.insetCard },
  footer: { flexGrow: 1 },
  skeletonRows: { gap: spacing.insetScreen },
  skeletonTitle: { width: '80%' },
  skeletonMetadata: { width: '50%' },
});
