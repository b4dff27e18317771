import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InitialsAvatar } from '@/components/profile/initials-avatar';
import { Artwork } from '@/components/ui/artwork';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { radii, sizes } from '@/constants/theme';
import { useMemberData } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listCoachesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { rankCoaches } from '@/lib/history/coaches';

const COLLAPSED_COACH_COUNT = 3;
const MAX_PAGE_SIZE = 100;
const AVATAR_SIZE = sizes.touchTarget;

export function CoachesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const totals = useMemberData((data) => data.history.coaches);
  const classes = useMemberData((data) => data.classes);
  const { data } = useQuery(listCoachesOptions({ query: { limit: MAX_PAGE_SIZE } }));
  const [isExpanded, setIsExpanded] = useState(false);
  const coaches = rankCoaches(totals, data?.items ?? [], classes);
  if (coaches.length === 0) return null;

  const visibleCoaches = isExpanded ? coaches : coaches.slice(0, COLLAPSED_COACH_COUNT);
  const toggle = {
    label: t(isExpanded ? 'history.seeFewer' : 'common.seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View>
      <SectionHeader
        title={t('history.coaches')}
        action={coaches.length > COLLAPSED_COACH_COUNT ? toggle : undefined}
      />
      <RowGroup>
        {visibleCoaches.map(({ coachId, name, thumbnailUrl, classCount, minutes }) => (
          <ListRow
            key={coachId}
            leading={
              thumbnailUrl ? (
                <Artwork source={thumbnailUrl} style={styles.photo} />
              ) : (
                <InitialsAvatar name={name} size={AVATAR_SIZE} variant="label" />
              )
            }
            title={name}
            subtitle={[
              t('common.classCount', { count: classCount }),
              t('common.minutes', { count: minutes }),
            ].join(' · ')}
            onPress={() => navigation.navigate('Coach', { coachId })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.pill },
});
