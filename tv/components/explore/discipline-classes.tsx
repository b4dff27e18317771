import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useClassList } from '@/hooks/use-catalogue';
import { getErrorMessage } from '@/lib/api/errors';
import type { Discipline } from '@/lib/api/generated';
import { ClassGrid, ClassGridSkeleton } from '@/tv/components/explore/class-grid';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { Notice } from '@/tv/components/ui/notice';
import { TvLoadError, TvMessage } from '@/tv/components/ui/tv-message';

/** Without a `discipline`, lists every class. */
export function DisciplineClasses({ discipline }: { discipline?: Discipline }): ReactNode {
  const { t } = useTranslation();
  const query = useClassList({ discipline: discipline && [discipline] });
  const { data, error, isFetching } = query;

  function loadNextPage(): void {
    if (query.hasNextPage && !isFetching) void query.fetchNextPage();
  }

  // A retry shows no skeleton, because the skeleton has no focusable element.
  if (!query.isFetched) return <ClassGridSkeleton />;
  if (data?.length === 0) {
    return (
      <TvMessage
        icon="search"
        title={t('explore.noClasses.title')}
        message={t('explore.noClasses.message')}
      />
    );
  }
  return (
    <FocusGroup style={styles.content}>
      {data ? (
        <ClassGrid classes={data} onEndReached={loadNextPage} />
      ) : (
        <TvLoadError
          title={t('explore.loadError')}
          error={error}
          isRetrying={isFetching}
          onRetry={() => void query.refetch()}
        />
      )}
      {query.isFetchNextPageError && (
        <View style={styles.pageError}>
          <Notice tone="error" message={getErrorMessage(error)} />
        </View>
      )}
    </FocusGroup>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  pageError: { position: 'absolute', right: spacing.insetTv, bottom: spacing.gapTv },
});
