import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { BoardCard } from '@/tv/components/board/board-card';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { scrollTransition, tvSizes } from '@/tv/constants';
import type { BoardRow } from '@/tv/hooks/use-board-rows';
import { getListWindow } from '@/tv/lib/list-window';

export const CARD_ROW_HEIGHT = 412;
const VISIBLE_CARD_COUNT = 4;

type Props = { row: BoardRow; focusedIndex: number; onFocusEntry: (entryKey: string) => void };

export function CardRow({ row, focusedIndex, onFocusEntry }: Props): ReactNode {
  const { firstVisibleIndex, mountedItems } = getListWindow(
    row.entries,
    focusedIndex,
    VISIBLE_CARD_COUNT,
  );
  const translateX = -firstVisibleIndex * tvSizes.cardStride;
  return (
    <FocusGroup role="group" aria-label={row.title} style={styles.row}>
      <Row align="baseline" gap="gapSection">
        <Text role="heading" aria-level={2} variant="tvSection">
          {row.title}
        </Text>
        <Text variant="tvMetadata">{row.note}</Text>
      </Row>
      <View style={[scrollTransition, { transform: [{ translateX }] }]}>
        {mountedItems.map(({ item: entry, index }) => (
          <BoardCard
            key={entry.key}
            entry={entry}
            onFocus={() => onFocusEntry(entry.key)}
            style={{ position: 'absolute', left: index * tvSizes.cardStride }}
          />
        ))}
      </View>
    </FocusGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: CARD_ROW_HEIGHT, gap: spacing.gapSection, paddingHorizontal: spacing.insetTv },
});
