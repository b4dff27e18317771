import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { OptionCard } from '@/components/ui/option-card';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { disciplineArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Discipline } from '@/lib/api/generated';
import { DISCIPLINES } from '@/lib/catalogue/options';
import { toggleItem } from '@/lib/collections';

type Props = { value: Discipline[]; onChange: (value: Discipline[]) => void };

export function DisciplineGrid({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <Row wrap style={styles.grid}>
      {DISCIPLINES.map((discipline) => {
        const isSelected = value.includes(discipline);
        return (
          <View key={discipline} style={[styles.cell, { width: isNarrow ? '50%' : '33.3%' }]}>
            <OptionCard
              role="checkbox"
              isSelected={isSelected}
              onPress={() => onChange(toggleItem(value, discipline))}
              style={styles.card}
            >
              <Artwork source={disciplineArtwork[discipline]} style={styles.artwork} />
              <Text
                variant="labelMedium"
                color={isSelected ? 'brandText' : 'textStrong'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(`classes.disciplines.${discipline}`)}
              </Text>
              {isSelected && (
                <View style={styles.badge}>
                  <SelectionIndicator shape="radio" isSelected />
                </View>
              )}
            </OptionCard>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { margin: -spacing.gapTight },
  cell: { padding: spacing.gapTight },
  card: {
    flexDirection: 'column',
    gap: spacing.gapInline,
    padding: spacing.gapTight,
    paddingBottom: spacing.gapInline,
  },
  artwork: { width: '100%', aspectRatio: 1, borderRadius: radii.button },
  badge: {
    position: 'absolute',
    top: spacing.gapInline,
    right: spacing.gapInline,
    padding: spacing.gapLine,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
}));
