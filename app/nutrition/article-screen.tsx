import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleBody } from '@/components/nutrition/article-body';
import { ArticleByline } from '@/components/nutrition/article-list';
import { CoverScreen } from '@/components/ui/cover-screen';
import { DetailTitle } from '@/components/ui/detail-title';
import { PendingDetail } from '@/components/ui/pending-detail';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getArticleOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getArticleOptions({ path: { id: route.params.articleId } }));
  const article = query.data;
  if (!article) {
    return (
      <PendingDetail
        title={t('nutrition.tips.title')}
        errorTitle={t('nutrition.tips.articleLoadError')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <CoverScreen title={article.title} cover={article.coverUrl}>
      <Column gap="gapInline">
        <Text variant="overline" color="brandText">
          {article.topic}
        </Text>
        <DetailTitle title={article.title} />
        <ArticleByline article={article} />
      </Column>
      <ArticleBody markdown={article.body} />
      <Text variant="bodySmall" color="textSubtle">
        {t('nutrition.tips.disclaimer')}
      </Text>
    </CoverScreen>
  );
}
