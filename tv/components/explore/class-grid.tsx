import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Column } from '@/components/ui/stack';
import { darkTheme, radii, spacing } from '@/constants/theme';
import type { ClassItem } from '@/lib/api/generated';
import { ClassCard } from '@/tv/components/classes/class-card';
import { scrollTransition, tvSizes } from '@/tv/constants';
import { useTvNavigation } from '@/tv/hooks/use-tv-navigation';
import { getListWindow } from '@/tv/lib/list-window';

const COLUMN_COUNT = 3;
const VISIBLE_ROW_COUNT = 2;
const ROW_HEIGHT = 344;
const PREFETCH_ROW_COUNT = 4;

function getCellStyle(rowIndex: number, columnIndex: number): ViewStyle {
  return {
    position: 'absolute',
    top: rowIndex * ROW_HEIGHT,
    left: columnIndex * tvSizes.cardStride,
  };
}

type Props = {
  classes: ClassItem[];
  /** Called for each focus move near the end, so that a failed page is requested again. */
  onEndReached: () => void;
};

export function ClassGrid({ classes, onEndReached }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useTvNavigation();
  const [focusedId, setFocusedId] = useState<number>();
  const focusedRowIndex = Math.floor(
    classes.findIndex(({ id }) => id === focusedId) / COLUMN_COUNT,
  );
  const rows = Array.from({ length: Math.ceil(classes.length / COLUMN_COUNT) }, (_, index) =>
    classes.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
  const { firstVisibleIndex, mountedItems } = getListWindow(
    rows,
    focusedRowIndex,
    VISIBLE_ROW_COUNT,
  );

  function handleFocus(classId: number, rowIndex: number): void {
    setFocusedId(classId);
    if (rowIndex >= rows.length - PREFETCH_ROW_COUNT) onEndReached();
  }

  return (
    <View style={styles.viewport}>
      <View
        style={[scrollTransition, { transform: [{ translateY: -firstVisibleIndex * ROW_HEIGHT }] }]}
      >
        {mountedItems.flatMap(({ item: row, index: rowIndex }) =>
          row.map((classItem, columnIndex) => (
            <ClassCard
              key={classItem.id}
              classItem={classItem}
              details={[
                t('common.minutes', { count: classItem.durationMin }),
                t(`classes.levels.${classItem.level}`),
              ]}
              onFocus={() => handleFocus(classItem.id, rowIndex)}
              onPress={() => navigation.navigate('ClassDetail', { classItem })}
              style={getCellStyle(rowIndex, columnIndex)}
            />
          )),
        )}
      </View>
    </View>
  );
}

export function ClassGridSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.viewport}>
      <View>
        {Array.from({ length: (VISIBLE_ROW_COUNT + 1) * COLUMN_COUNT }, (_, index) => (
          <Column
            key={index}
            gap="insetScreen"
            style={getCellStyle(Math.floor(index / COLUMN_COUNT), index % COLUMN_COUNT)}
          >
            <View style={[styles.placeholder, styles.coverPlaceholder]} />
            <View style={[styles.placeholder, styles.titlePlaceholder]} />
          </Column>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: spacing.gapSection,
    paddingLeft: spacing.gapTv,
  },
  placeholder: { borderRadius: radii.hero, backgroundColor: darkTheme.colors.controlBackground },
  coverPlaceholder: { width: tvSizes.cardWidth, height: tvSizes.cardHeight },
  titlePlaceholder: { width: '70%', height: spacing.insetTablet },
});
