import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { getIntensityName } from '@/lib/catalogue/options';
import { formatDurationBand, type ClassFilters } from '@/lib/explore/filters';

type Props = { filters: ClassFilters; onClear: () => void };

/** Names the selected filter values. It renders nothing if there are none. */
export function FilterSummary({ filters, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = [
    ...filters.discipline.map((discipline) => t(`classes.disciplines.${discipline}`)),
    ...filters.durationBand.map((band) =>
      t('explore.filters.durationBand', { range: formatDurationBand(band) }),
    ),
    ...filters.intensity.map((value) => t(`classes.intensities.${getIntensityName(value)}`)),
    ...filters.equipment.map((equipment) =>
      equipment === 'none' ? t('explore.noEquipment') : t(`classes.equipment.${equipment}`),
    ),
    ...filters.level.map((level) => t(`classes.levels.${level}`)),
    ...filters.place.map((place) => t(`classes.places.${place}`)),
  ];
  if (labels.length === 0) return null;
  return (
    <Row gap="gapStack" style={styles.summary}>
      <Text variant="bodySmallStrong" style={styles.labels}>
        {labels.join(' · ')}
      </Text>
      <TextButton label={t('explore.filters.clear')} onPress={onClear} style={styles.clear} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    marginTop: spacing.gapTight,
    paddingHorizontal: spacing.gapStack,
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
  labels: { flex: 1, paddingVertical: spacing.gapInline },
  clear: { maxWidth: '40%' },
}));
