import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassTile } from '@/components/classes/class-tile';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { TileSkeleton } from '@/components/ui/tile-skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useClassList } from '@/hooks/use-catalogue';
import { useLayout } from '@/hooks/use-layout';
import type { DetailRoutes } from '@/lib/navigation/routes';

export const CAROUSEL_CLASS_COUNT = 10;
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
      <HorizontalScroll inset="columnInset">
        {classes?.slice(0, CAROUSEL_CLASS_COUNT).map((classItem) => (
          <ClassTile
            key={classItem.id}
            classItem={classItem}
            onPress={() => navigation.navigate('ClassDetail', { classId: classItem.id })}
            style={{ width }}
          />
        ))}
        {!classes && (
          <SkeletonGroup style={styles.skeletonRow}>
            {Array.from({ length: CAROUSEL_CLASS_COUNT }, (_, index) => (
              <TileSkeleton key={index} width={width} />
            ))}
          </SkeletonGroup>
        )}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({ skeletonRow: { flexDirection: 'row' } });
