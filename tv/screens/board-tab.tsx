import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardHero } from '@/tv/components/board/board-hero';
import { CARD_ROW_HEIGHT, CardRow } from '@/tv/components/board/card-row';
import { scrollTransition } from '@/tv/constants';
import { useBoardRows, type BoardRow } from '@/tv/hooks/use-board-rows';

/** Returns 0 if no item has `key`, for example after a synchronization removed it. */
function findIndexByKey(items: { key: string }[], key: string | undefined): number {
  return Math.max(
    0,
    items.findIndex((item) => item.key === key),
  );
}

export function BoardTab(): ReactNode {
  const rows = useBoardRows();
  const [focusedRowKey, setFocusedRowKey] = useState<string>();
  const [entryKeysByRow, setEntryKeysByRow] = useState<Record<string, string>>({});

  const getEntryIndex = (row: BoardRow): number =>
    findIndexByKey(row.entries, entryKeysByRow[row.key]);
  const rowIndex = findIndexByKey(rows, focusedRowKey);
  const focusedRow = rows[rowIndex];
  const focusedEntry = focusedRow?.entries[getEntryIndex(focusedRow)];

  function recordFocus(rowKey: string, entryKey: string): void {
    setFocusedRowKey(rowKey);
    setEntryKeysByRow((entryKeys) => ({ ...entryKeys, [rowKey]: entryKey }));
  }

  return (
    <>
      {focusedEntry && <BoardHero entry={focusedEntry} />}
      <View style={styles.viewport}>
        <View
          style={[scrollTransition, { transform: [{ translateY: -rowIndex * CARD_ROW_HEIGHT }] }]}
        >
          {rows.map((row) => (
            <CardRow
              key={row.key}
              row={row}
              focusedIndex={getEntryIndex(row)}
              onFocusEntry={(entryKey) => recordFocus(row.key, entryKey)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
