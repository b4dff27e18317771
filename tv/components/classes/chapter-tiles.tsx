import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/lib/api/errors';
import { getClassOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDuration } from '@/lib/dates/duration';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { Focusable } from '@/tv/components/focus/focusable';
import { Notice } from '@/tv/components/ui/notice';
import { scrollTransition } from '@/tv/constants';
import { getListWindow } from '@/tv/lib/list-window';

const VISIBLE_TILE_COUNT = 5;
const TILE_WIDTH = 326;
const TILE_HEIGHT = 160;
const TILE_STRIDE = TILE_WIDTH + spacing.gapSection;

type Props = { classId: number; onPlay: (startSeconds: number) => void };

export function ChapterTiles({ classId, onPlay }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useQuery(getClassOptions({ path: { id: classId } }));
  const [focusedIndex, setFocusedIndex] = useState(0);

  if (!data?.chapters.length) {
    return <Row>{error && <Notice tone="warning" message={getErrorMessage(error)} />}</Row>;
  }
  const { firstVisibleIndex, mountedItems } = getListWindow(
    data.chapters,
    focusedIndex,
    VISIBLE_TILE_COUNT,
  );
  return (
    <FocusGroup style={styles.section}>
      <Text role="heading" aria-level={2} variant="tvSection">
        {t('explore.detail.chapters')}
      </Text>
      <View
        style={[
          scrollTransition,
          { transform: [{ translateX: -firstVisibleIndex * TILE_STRIDE }] },
        ]}
      >
        {mountedItems.map(({ item: { title, startSeconds }, index }) => (
          <Focusable
            key={startSeconds}
            onFocus={() => setFocusedIndex(index)}
            onPress={() => onPlay(startSeconds)}
            style={{ position: 'absolute', left: index * TILE_STRIDE }}
          >
            {(isFocused) => (
              <Column gap="gapTight" style={[styles.tile, isFocused && styles.focusedTile]}>
                <Text variant="tvMetadata" color={isFocused ? 'brandDeep' : 'brandText'}>
                  {formatDuration(startSeconds)}
                </Text>
                <Text
                  variant="tvLabel"
                  color={isFocused ? 'textOnWhite' : 'textStrong'}
                  numberOfLines={2}
                >
                  {title}
                </Text>
              </Column>
            )}
          </Focusable>
        ))}
      </View>
    </FocusGroup>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1, gap: spacing.gapSection },
  tile: {
    width: TILE_WIDTH,
    height: TILE_HEIGHT,
    padding: spacing.gapSection,
    borderRadius: radii.hero,
    backgroundColor: darkTheme.colors.controlBackground,
  },
  focusedTile: { backgroundColor: darkTheme.colors.white },
});
