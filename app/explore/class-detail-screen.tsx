import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassActions } from '@/components/explore/class-actions';
import { ClassChapters } from '@/components/explore/class-chapters';
import { ClassTags } from '@/components/explore/class-tags';
import { CoachRow } from '@/components/explore/coach-row';
import { EquipmentRow } from '@/components/explore/equipment-row';
import { PlayButtons } from '@/components/explore/play-buttons';
import { Banner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { CoverScreen } from '@/components/ui/cover-screen';
import { DetailTitle } from '@/components/ui/detail-title';
import { InlineLoadError } from '@/components/ui/inline-load-error';
import { PendingDetail } from '@/components/ui/pending-detail';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { disciplineArtwork } from '@/constants/artwork';
import { typography } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useKnownClass } from '@/hooks/use-known-class';
import { usePlayClass } from '@/hooks/use-play-class';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactNode {
  const { classId, sessionId } = route.params;
  const { t } = useTranslation();
  const { playClass } = usePlayClass();
  const isOnline = useIsOnline();
  const { classItem, detail, query } = useKnownClass(classId);
  if (!classItem) {
    return (
      <PendingDetail
        title={t('explore.detail.title')}
        errorTitle={t('explore.detail.loadError')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }

  function renderDescription(): ReactNode {
    if (detail) return <Text>{detail.description}</Text>;
    if (!isOnline) {
      return (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('explore.detail.offline')} />
      );
    }
    if (query.isError) return <InlineLoadError error={query.error} onRetry={query.refetch} />;
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton />
        <Skeleton />
        <Skeleton style={styles.skeletonLastLine} />
      </SkeletonGroup>
    );
  }

  return (
    <CoverScreen
      title={classItem.title}
      cover={classItem.coverUrl}
      coverFallback={disciplineArtwork[classItem.disciplineId]}
      footer={<PlayButtons classItem={classItem} sessionId={sessionId} />}
    >
      <DetailTitle title={classItem.title} />
      <ClassTags classItem={classItem} />
      {renderDescription()}
      <ClassActions classItem={classItem} />
      <RowGroup>
        <CoachRow classItem={classItem} photoUrl={detail?.coachPhotoUrl} />
        <EquipmentRow equipment={classItem.equipment} />
      </RowGroup>
      {detail && (
        <ClassChapters
          chapters={detail.chapters}
          durationMin={detail.durationMin}
          onPlay={(startSeconds) => playClass(classItem, { sessionId, startSeconds })}
        />
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 3 * typography.paragraph.lineHeight, justifyContent: 'center' },
  skeletonLastLine: { width: '60%' },
});
