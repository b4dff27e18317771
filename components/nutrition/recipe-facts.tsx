import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/stack';
import { StatRow } from '@/components/ui/stat-row';
import { Tag } from '@/components/ui/tag';
import { useFormatter } from '@/hooks/use-formatter';
import type { RecipeSummary } from '@/lib/api/generated';
import { listVisibleTags } from '@/lib/nutrition/recipes';

const NUTRIENTS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

export function RecipeFacts({ recipe }: { recipe: RecipeSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const stats = NUTRIENTS.map((nutrient) => ({
    value: formatNumber(recipe[nutrient]),
    unit: nutrient === 'kcal' ? undefined : 'g',
    label: t(`nutrition.nutrients.${nutrient}`),
  }));
  return (
    <>
      <Row wrap gap="gapInline">
        <Tag icon="time-outline" label={t('common.minutes', { count: recipe.durationMin })} />
        {listVisibleTags(recipe.dietTags).map((tag) => (
          <Tag key={tag} tone="success" label={t(`nutrition.dietTags.${tag}`)} />
        ))}
      </Row>
      <StatRow stats={stats} />
    </>
  );
}
