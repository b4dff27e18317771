import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CoverScreen } from '@/components/ui/cover-screen';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { LoadError } from '@/components/ui/state-message';
import { sizes, typography } from '@/constants/theme';
import { getErrorMessage } from '@/lib/api/errors';

type DetailQuery = Pick<UseQueryResult, 'error' | 'refetch'>;

type Props = { title: string; errorTitle: string; query: DetailQuery };

/** A whole detail screen whose `query` has no data yet: a skeleton, or its error. */
export function DetailFallback({ title, errorTitle, query }: Props): ReactNode {
  if (query.error) {
    return (
      <Screen header={<ScreenHeader title={title} left={<BackButton />} />}>
        <ScreenScroll>
          <LoadError title={errorTitle} error={query.error} onRetry={query.refetch} />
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

/** The error of a detail screen that still shows a summary. */
export function InlineLoadError({ query }: { query: DetailQuery }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="gapInline">
      <Banner tone="warning" message={getErrorMessage(query.error)} />
      <Button
        variant="tonal"
        size="small"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => void query.refetch()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { width: '70%', height: typography.headline.lineHeight },
  tags: { width: '85%', height: sizes.tag },
  card: { height: 2 * sizes.touchTarget },
});
