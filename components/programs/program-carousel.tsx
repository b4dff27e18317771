import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PROGRAM_CARD_SIZE, ProgramCard } from '@/components/programs/program-card';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProgramList } from '@/hooks/use-catalogue';
import { useLayout } from '@/hooks/use-layout';

const MAX_CARD_COUNT = 6;
// Leaves the edge of the next card visible on a small phone.
const MAX_CARD_WIDTH_SHARE = 0.85;

/** A row of the first programs. It renders nothing if there are none or the load fails. */
export function ProgramCarousel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const width = Math.min(PROGRAM_CARD_SIZE.width, useLayout().width * MAX_CARD_WIDTH_SHARE);
  const { data: programs, isLoadingError } = useProgramList();
  if (isLoadingError || programs?.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('programs.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Programs') }}
      />
      <HorizontalScroll>
        {programs?.slice(0, MAX_CARD_COUNT).map((program) => (
          <ProgramCard key={program.id} program={program} style={{ width }} />
        ))}
        {!programs && (
          <SkeletonGroup style={styles.skeletonRow}>
            {Array.from({ length: MAX_CARD_COUNT }, (_, index) => (
              <Skeleton key={index} style={{ width, height: PROGRAM_CARD_SIZE.height }} />
            ))}
          </SkeletonGroup>
        )}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({ skeletonRow: { flexDirection: 'row' } });
