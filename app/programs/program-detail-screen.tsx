import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddProgramButton } from '@/components/programs/add-program-button';
import { ProgramWeeks } from '@/components/programs/program-weeks';
import { CoverScreen } from '@/components/ui/cover-screen';
import { DetailTitle } from '@/components/ui/detail-title';
import { InlineLoadError } from '@/components/ui/inline-load-error';
import { PendingDetail } from '@/components/ui/pending-detail';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { disciplineArtwork } from '@/constants/artwork';
import { sizes } from '@/constants/theme';
import { getProgramOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { findCachedProgram } from '@/lib/explore/cached-summaries';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ProgramDetailScreen({ route }: ScreenProps<'ProgramDetail'>): ReactNode {
  const { programId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useQuery(getProgramOptions({ path: { id: programId } }));
  const program = query.data ?? findCachedProgram(queryClient, programId);
  if (!program) {
    return (
      <PendingDetail
        title={t('programs.detailTitle')}
        errorTitle={t('programs.detailError')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }

  const { title, description, disciplineId, place, level, weeks } = program;
  return (
    <CoverScreen
      title={title}
      cover={program.coverUrl}
      coverFallback={disciplineArtwork[disciplineId]}
      footer={query.data && <AddProgramButton program={query.data} />}
    >
      <DetailTitle title={title} />
      <Row wrap gap="gapTight">
        <Tag discipline={disciplineId} label={t(`classes.disciplines.${disciplineId}`)} />
        <Tag label={t(`classes.places.${place}`)} />
        <Tag label={t('programs.weekCount', { count: weeks })} />
        <Tag label={t(`classes.levels.${level}`)} />
      </Row>
      <Text>{description}</Text>
      {query.data && <ProgramWeeks program={query.data} />}
      {query.isLoadingError && <InlineLoadError error={query.error} onRetry={query.refetch} />}
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton style={styles.skeletonRow} />
          <Skeleton style={styles.skeletonRow} />
          <Skeleton style={styles.skeletonRow} />
        </SkeletonGroup>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({ skeletonRow: { height: sizes.buttonLarge } });
