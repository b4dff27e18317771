import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CoverScreen } from '@/components/ui/cover-screen';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { LoadError } from '@/components/ui/state-message';
import { spacing, typography } from '@/constants/theme';

const LINE_WIDTHS = ['45%', '100%', '100%', '90%', '100%', '95%', '60%'] as const;

type Props = { title: string; errorTitle: string; error: unknown; onRetry: () => unknown };

/** The screen of a recipe or an article while it loads, or after loading failed. */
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
      <SkeletonGroup style={styles.lines}>
        <Skeleton style={styles.heading} />
        {LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} style={{ width }} />
        ))}
      </SkeletonGroup>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.insetScreen },
  heading: { width: '80%', height: typography.headline.lineHeight },
});
