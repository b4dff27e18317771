import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MultipleChoiceFilter, SingleChoiceFilter } from '@/components/explore/filter-fields';
import { IntensityBars } from '@/components/explore/intensity-bars';
import { Button, TextButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { useClassCount } from '@/hooks/use-catalogue';
import type { ClassItem } from '@/lib/api/generated';
import { DISCIPLINES, getIntensityName, INTENSITIES, LEVELS } from '@/lib/catalogue/options';
import {
  countSelectedValues,
  DURATION_BANDS,
  EMPTY_FILTERS,
  EQUIPMENT_OPTIONS,
  formatDurationBand,
  PLACES,
  type ClassFilters,
} from '@/lib/explore/filters';
import { searchOfflineClasses } from '@/lib/explore/offline-search';

type Props = {
  searchText: string;
  filters: ClassFilters;
  /** If given, the live count covers these classes instead of the catalogue. */
  offlineClasses?: ClassItem[];
  onApply: (filters: ClassFilters) => void;
  onClose: () => void;
};

export function FilterSheet(props: Props): ReactNode {
  const { searchText, filters, offlineClasses, onApply, onClose } = props;
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const catalogueCount = useClassCount({ ...draft, q: searchText });
  const count = offlineClasses
    ? searchOfflineClasses(offlineClasses, searchText, draft).length
    : catalogueCount.data;

  function applyDraft(): void {
    onApply(draft);
    onClose();
  }

  return (
    <Sheet
      title={t('explore.filters.title')}
      onClose={onClose}
      headerAction={
        <TextButton
          label={t('explore.filters.reset')}
          disabled={countSelectedValues(draft) === 0}
          onPress={() => setDraft(EMPTY_FILTERS)}
          style={styles.reset}
        />
      }
      footer={
        <Button
          aria-live="polite"
          variant={count === 0 ? 'neutral' : 'primary'}
          label={
            count === undefined
              ? t('explore.filters.apply')
              : t('explore.filters.applyCount', { count })
          }
          onPress={applyDraft}
        />
      }
    >
      <MultipleChoiceFilter
        title={t('explore.filters.discipline')}
        values={DISCIPLINES}
        selected={draft.discipline}
        getLabel={(discipline) => t(`classes.disciplines.${discipline}`)}
        onChange={(discipline) => setDraft({ ...draft, discipline })}
      />
      <MultipleChoiceFilter
        title={t('explore.filters.duration')}
        values={DURATION_BANDS}
        selected={draft.durationBand}
        getLabel={formatDurationBand}
        onChange={(durationBand) => setDraft({ ...draft, durationBand })}
      />
      <MultipleChoiceFilter
        title={t('explore.filters.intensity')}
        values={INTENSITIES}
        selected={draft.intensity}
        getLabel={(intensity) => t(`classes.intensities.${getIntensityName(intensity)}`)}
        renderIcon={(intensity, isSelected) => (
          <IntensityBars intensity={intensity} color={isSelected ? 'textOnBrand' : 'textDefault'} />
        )}
        onChange={(intensity) => setDraft({ ...draft, intensity })}
      />
      <MultipleChoiceFilter
        title={t('explore.equipment')}
        values={EQUIPMENT_OPTIONS}
        selected={draft.equipment}
        getLabel={(equipment) => t(`classes.equipment.${equipment}`)}
        onChange={(equipment) => setDraft({ ...draft, equipment })}
      />
      <SingleChoiceFilter
        title={t('explore.filters.level')}
        anyLabel={t('explore.filters.anyLevel')}
        values={LEVELS}
        selected={draft.level}
        getLabel={(level) => t(`classes.levels.${level}`)}
        onChange={(level) => setDraft({ ...draft, level })}
      />
      <SingleChoiceFilter
        title={t('explore.filters.place')}
        anyLabel={t('explore.filters.anyPlace')}
        values={PLACES}
        selected={draft.place}
        getLabel={(place) => t(`classes.places.${place}`)}
        onChange={(place) => setDraft({ ...draft, place })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reset: { flexShrink: 1, paddingRight: spacing.gapStack } });
