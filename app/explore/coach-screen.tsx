import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassCarousel } from '@/components/explore/class-carousel';
import { CoverScreen } from '@/components/ui/cover-screen';
import { DetailTitle } from '@/components/ui/detail-title';
import { Icon } from '@/components/ui/icon';
import { PendingDetail } from '@/components/ui/pending-detail';
import { Row } from '@/components/ui/stack';
import { StatRow } from '@/components/ui/stat-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useMemberData } from '@/hooks/use-account';
import { useClassCount } from '@/hooks/use-catalogue';
import { useFormatter } from '@/hooks/use-formatter';
import { getCoachOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '@/lib/navigation/routes';

const PORTRAIT_HEIGHT = 364;

export function CoachScreen({ route }: ScreenProps<'Coach'>): ReactNode {
  const { coachId } = route.params;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = useQuery(getCoachOptions({ path: { id: coachId } }));
  const { data: classCount } = useClassCount({ coachId });
  const doneCount = useMemberData(
    (data) => data.history.coaches.find((total) => total.coachId === coachId)?.classCount ?? 0,
  );
  if (!query.data) {
    return (
      <PendingDetail
        title={t('explore.coach.title')}
        errorTitle={t('explore.coach.loadError')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }

  const { displayName, disciplines, bio, yearsTeaching, photoUrl } = query.data;
  const [firstName] = displayName.split(' ');
  const stats = [
    {
      value: classCount === undefined ? '–' : formatNumber(classCount),
      label: t('explore.coach.classes', { count: classCount ?? 0 }),
    },
    {
      value: formatNumber(yearsTeaching),
      label: t('explore.coach.yearsTeaching', { count: yearsTeaching }),
    },
    { value: formatNumber(doneCount), label: t('explore.coach.doneByYou', { count: doneCount }) },
  ];
  return (
    <CoverScreen title={displayName} cover={photoUrl} coverHeight={PORTRAIT_HEIGHT}>
      <Row wrap justify="space-between" gap="gapInline">
        <DetailTitle title={displayName} />
        <Row gap="gapTight">
          <Icon name="ribbon" size={16} color="brandText" />
          <Text variant="bodySmall" color="textSubtle">
            {t('explore.coach.certified')}
          </Text>
        </Row>
      </Row>
      <Row wrap gap="gapTight">
        {disciplines.map((name) => (
          <Tag key={name} discipline={name} label={t(`classes.disciplines.${name}`)} />
        ))}
      </Row>
      <Text>{bio}</Text>
      <StatRow stats={stats} />
      <ClassCarousel
        title={t('explore.coach.classesWith', { name: firstName })}
        coachId={coachId}
      />
    </CoverScreen>
  );
}
