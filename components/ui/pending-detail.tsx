import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CoverScreen } from '@/components/ui/cover-screen';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { LoadError } from '@/components/ui/state-message';
import { sizes, typography } from '@/constants/theme';

type Props = { title: string; errorTitle: string; error: unknown; onRetry: () => unknown };

/** A detail screen that has no data yet: a skeleton while it loads, or `error` with a retry. */
export function PendingDetail({ title, errorTitle, error, onRetry }: Props): ReactNode {
  if (error) {
    return (
      <Screen header={<ScreenHeader title={title} left={<BackButton />} />}>
        <ScreenScroll>
          <LoadError title={errorTitle} error={error} onRetry={onRetry} />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <CoverScreen title={title} cover={undefined}>
      <SkeletonGroup>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.tags} />
        <Skeleton />
        <Skeleton />
        <Skeleton style={styles.card} />
        <Skeleton style={styles.card} />
      </SkeletonGroup>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  title: { width: '70%', height: typography.headline.lineHeight },
  tags: { width: '85%', height: sizes.tag },
  card: { height: 2 * sizes.touchTarget },
});
