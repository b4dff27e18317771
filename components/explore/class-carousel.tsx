import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassTile } from '@/components/classes/class-tile';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { aspectRatios } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useClassList } from '@/hooks/use-catalogue';
import { useLayout } from '@/hooks/use-layout';
import type { DetailRoutes } from '@/lib/navigation/routes';

const MAX_TILE_COUNT = 10;
const TILE_WIDTH = { phone: 148, tablet: 200 };

/** A row of the first matching classes. It renders nothing if there are none or the load fails. */
export function ClassCarousel({ title, ...query }: DetailRoutes['ClassList']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const width = TILE_WIDTH[useLayout().isWide ? 'tablet' : 'phone'];
  const { data: classes, isLoadingError } = useClassList(query);
  if (isLoadingError || classes?.length === 0) return null;

  const openList = (): void => navigation.navigate('ClassList', { title, ...query });
  return (
    <View>
      <SectionHeader title={title} action={{ label: t('common.seeAll'), onPress: openList }} />
      <HorizontalScroll>
        {classes?.slice(0, MAX_TILE_COUNT).map((classItem) => (
          <ClassTile
            key={classItem.id}
            classItem={classItem}
            onPress={() => navigation.navigate('ClassDetail', { classId: classItem.id })}
            style={{ width }}
          />
        ))}
        {!classes && (
          <SkeletonGroup style={styles.skeletonRow}>
            {Array.from({ length: MAX_TILE_COUNT }, (_, index) => (
              <Column key={index} gap="gapInline" style={{ width }}>
                <Skeleton style={styles.skeletonCover} />
                <Skeleton style={styles.skeletonTitle} />
                <Skeleton style={styles.skeletonMetadata} />
              </Column>
            ))}
          </SkeletonGroup>
        )}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row' },
  skeletonCover: { aspectRatio: aspectRatios.cover },
  skeletonTitle: { width: '80%' },
  skeletonMetadata: { width: '50%' },
});
