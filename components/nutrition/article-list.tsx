import { useInfiniteQuery } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeatureCard } from '@/components/nutrition/feature-card';
import { Artwork } from '@/components/ui/artwork';
import { PagedGrid } from '@/components/ui/paged-grid';
import { Column } from '@/components/ui/stack';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { aspectRatios, radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useToday } from '@/hooks/use-today';
import type { ArticleSummary } from '@/lib/api/generated';
import { listArticlesInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/lib/api/paging';
import { countDaysBetween, formatDateKey } from '@/lib/dates/date-key';

const MIN_ROW_WIDTH = 330;

type ArticleProps = { article: ArticleSummary };

export function ArticleByline({ article: { authorRole, readingMin } }: ArticleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="bodySmall" color="textSubtle">
      {t('nutrition.tips.byline', { authorRole, readingMin })}
    </Text>
  );
}

function LatestArticle({ article }: ArticleProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ageDays = countDaysBetween(formatDateKey(new Date(article.publishedAt)), useToday());
  return (
    <View style={styles.latest}>
      <FeatureCard
        cover={article.coverUrl}
        overline={ageDays < daysInWeek ? t('nutrition.tips.newThisWeek') : article.topic}
        title={article.title}
        onPress={() => navigation.navigate('Article', { articleId: article.id })}
      >
        <ArticleByline article={article} />
      </FeatureCard>
    </View>
  );
}

function ArticleRow({ article }: ArticleProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      style={styles.row}
    >
      <Artwork source={article.thumbnailUrl} style={styles.thumbnail} />
      <Column flex gap="gapLine">
        <Text variant="overline" color="brandText">
          {article.topic}
        </Text>
        <Text variant="label">{article.title}</Text>
        <ArticleByline article={article} />
      </Column>
    </Touchable>
  );
}

export function ArticleList(): ReactNode {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listArticlesInfiniteOptions(),
    ...cursorPaging,
    select: flattenPages<ArticleSummary>,
  });
  const [latest, ...others] = query.data ?? [];
  const emptyState = query.isError ? (
    <LoadError title={t('nutrition.tips.loadError')} error={query.error} onRetry={query.refetch} />
  ) : (
    <StateMessage
      icon="bulb-outline"
      title={t('nutrition.tips.emptyTitle')}
      message={t('nutrition.tips.emptyMessage')}
    />
  );
  return (
    <PagedGrid
      items={query.isPending ? undefined : others}
      renderTile={(article) => <ArticleRow article={article} />}
      query={query}
      header={latest && <LatestArticle article={latest} />}
      emptyState={!latest && emptyState}
      minTileWidth={MIN_ROW_WIDTH}
    />
  );
}

const styles = StyleSheet.create({
  latest: { paddingTop: spacing.gapTight, paddingBottom: spacing.insetCard },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gapStack },
  thumbnail: { width: '32%', aspectRatio: aspectRatios.dish, borderRadius: radii.thumbnail },
});
