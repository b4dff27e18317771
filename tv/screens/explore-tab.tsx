import { navigateByDirection } from '@noriginmedia/norigin-spatial-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DisciplineDot } from '@/components/classes/discipline-dot';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import type { Discipline } from '@/lib/api/generated';
import { DISCIPLINES } from '@/lib/catalogue/options';
import { DisciplineClasses } from '@/tv/components/explore/discipline-classes';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { TabButton } from '@/tv/components/ui/tab-button';

const MENU_WIDTH = 456;
const DOT_SIZE = 20;

export function ExploreTab(): ReactNode {
  const { t } = useTranslation();
  const [selectedDiscipline, setSelectedDiscipline] = useState<Discipline>();
  return (
    <Row flex align="stretch">
      <FocusGroup role="tablist" aria-label={t('explore.filters.discipline')} style={styles.menu}>
        {[undefined, ...DISCIPLINES].map((discipline) => (
          <TabButton
            key={discipline ?? 'all'}
            label={discipline ? t(`classes.disciplines.${discipline}`) : t('explore.allClasses')}
            leading={
              discipline ? (
                <DisciplineDot discipline={discipline} size={DOT_SIZE} />
              ) : (
                <Icon name="grid" size={DOT_SIZE} color="outline" />
              )
            }
            isSelected={discipline === selectedDiscipline}
            onSelect={() => setSelectedDiscipline(discipline)}
            onPress={() => void navigateByDirection('right')}
          />
        ))}
      </FocusGroup>
      <DisciplineClasses key={selectedDiscipline} discipline={selectedDiscipline} />
    </Row>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: MENU_WIDTH,
    gap: spacing.insetCard,
    marginLeft: spacing.insetTv,
    paddingTop: spacing.gapSection,
    paddingRight: spacing.gapTv,
  },
});
