import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PROGRAM_CARD_SIZE, ProgramCard } from '@/components/programs/program-card';
import { PagedGrid } from '@/components/ui/paged-grid';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { useProgramList } from '@/hooks/use-catalogue';

const CARD_MIN_HEIGHT = 190;

export function ProgramsScreen(): ReactNode {
  const { t } = useTranslation();
  const programList = useProgramList();
  const { data: programs, error, isLoadingError, refetch } = programList;
  return (
    <Screen header={<ScreenHeader title={t('programs.title')} left={<BackButton />} />}>
      <PagedGrid
        items={isLoadingError ? [] : programs}
        query={programList}
        minTileWidth={PROGRAM_CARD_SIZE.width}
        skeletonAspectRatio={PROGRAM_CARD_SIZE.width / PROGRAM_CARD_SIZE.height}
        renderTile={(program) => <ProgramCard program={program} style={styles.card} />}
        emptyState={
          isLoadingError ? (
            <LoadError title={t('programs.listError')} error={error} onRetry={refetch} />
          ) : (
            <StateMessage
              icon="albums-outline"
              title={t('programs.emptyTitle')}
              message={t('programs.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minHeight: CARD_MIN_HEIGHT } });
