import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisciplineDot } from '@/components/classes/discipline-dot';
import { Chip } from '@/components/ui/chip';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { Column, Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { DISCIPLINES } from '@/lib/catalogue/options';
import { toggleItem } from '@/lib/collections';
import { countSelectedValues, type ClassFilters } from '@/lib/explore/filters';

const BADGE_SIZE = 20;

function FilterButton({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = count > 0;
  return (
    <Touchable
      aria-label={
        isActive ? t('explore.filters.titleWithCount', { count }) : t('explore.filters.title')
      }
      onPress={onPress}
      style={[styles.filterButton, isActive && styles.activeFilterButton]}
    >
      <Icon name="options-outline" color={isActive ? 'brandText' : 'textStrong'} />
      {isActive && (
        <View style={styles.badge}>
          <Text variant="labelSmall" color="textOnBrand" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

type Props = {
  searchText: string;
  filters: ClassFilters;
  onChangeSearchText: (searchText: string) => void;
  onChangeFilters: (filters: ClassFilters) => void;
  onOpenFilters: () => void;
};

export function SearchToolbar(props: Props): ReactNode {
  const { searchText, filters, onChangeSearchText, onChangeFilters, onOpenFilters } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenInset } = useLayout();
  return (
    <Column gap="gapInline" style={[styles.toolbar, { paddingHorizontal: screenInset }]}>
      <Row gap="gapInline">
        <Column flex>
          <SearchField
            label={t('explore.search')}
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        </Column>
        <FilterButton count={countSelectedValues(filters)} onPress={onOpenFilters} />
      </Row>
      <HorizontalScroll gap="gapInline">
        <Chip
          label={t('explore.allDisciplines')}
          isSelected={filters.discipline.length === 0}
          onPress={() => onChangeFilters({ ...filters, discipline: [] })}
        />
        {DISCIPLINES.map((discipline) => {
          const isSelected = filters.discipline.includes(discipline);
          return (
            <Chip
              key={discipline}
              label={t(`classes.disciplines.${discipline}`)}
              leading={!isSelected && <DisciplineDot discipline={discipline} />}
              icon={isSelected ? 'checkmark' : undefined}
              isSelected={isSelected}
              onPress={() =>
                onChangeFilters({
                  ...filters,
                  discipline: toggleItem(filters.discipline, discipline),
                })
              }
            />
          );
        })}
      </HorizontalScroll>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { paddingVertical: spacing.gapTight },
  filterButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  activeFilterButton: { backgroundColor: colors.brandTint },
  badge: {
    position: 'absolute',
    top: -spacing.gapTight,
    right: -spacing.gapTight,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gapTight,
    borderRadius: radii.pill,
    backgroundColor: colors.brandFill,
  },
}));
