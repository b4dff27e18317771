import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DietChips } from '@/components/nutrition/diet-chips';
import { FeatureCard } from '@/components/nutrition/feature-card';
import { RecipeMetadata } from '@/components/nutrition/recipe-metadata';
import { RecipeTile } from '@/components/nutrition/recipe-tile';
import { Banner } from '@/components/ui/banner';
import { PagedGrid } from '@/components/ui/paged-grid';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { aspectRatios } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useMealPlan } from '@/hooks/use-menus';
import { useRecipeSearch } from '@/hooks/use-recipes';
import { useToday } from '@/hooks/use-today';
import type { DietTag } from '@/lib/api/generated';
import { listMeals } from '@/lib/nutrition/menu';

function DinnerCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { plan } = useMealPlan(today);
  const dinner =
    plan && listMeals(plan).find(({ date, slot }) => date === today && slot === 'dinner');
  if (!dinner) return null;
  const { recipe } = dinner;
  return (
    <FeatureCard
      cover={recipe.coverUrl}
      overline={t('nutrition.recipes.tonight')}
      title={recipe.title}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
    >
      <RecipeMetadata recipe={recipe} hasEnergy />
    </FeatureCard>
  );
}

/** `searchText` is null while the search field is closed. */
type Props = { searchText: string | null; onCloseSearch: () => void };

export function RecipeBrowser({ searchText, onCloseSearch }: Props): ReactNode {
  const { t } = useTranslation();
  const [dietTags, setDietTags] = useState<DietTag[]>([]);
  const q = useDebouncedValue(searchText?.trim() ?? '');
  const { recipes, totalCount, query } = useRecipeSearch({ q, dietTag: dietTags });
  const isFiltered = q !== '' || dietTags.length > 0;
  const hasFailed = !recipes && query?.isError;

  function clearFilters(): void {
    setDietTags([]);
    onCloseSearch();
  }

  function renderEmptyState(): ReactNode {
    if (hasFailed) {
      const title = t('nutrition.recipes.loadError');
      return <LoadError title={title} error={query.error} onRetry={query.refetch} />;
    }
    return isFiltered ? (
      <StateMessage
        icon="search-outline"
        title={t('nutrition.recipes.noMatchTitle')}
        message={t('nutrition.recipes.noMatchMessage')}
        action={{ label: t('nutrition.recipes.showAll'), onPress: clearFilters }}
      />
    ) : (
      <StateMessage
        icon="restaurant-outline"
        title={t('nutrition.recipes.emptyTitle')}
        message={t('nutrition.recipes.emptyMessage')}
      />
    );
  }

  const unfilteredTitleKey = query ? 'nutrition.recipes.all' : 'nutrition.menu.title';
  const header = (
    <Column gap="gapInline">
      <DietChips value={dietTags} onChange={setDietTags} />
      {!query && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('nutrition.recipes.offline')}
        />
      )}
      {query && !hasFailed && !isFiltered && searchText === null && <DinnerCard />}
      {!hasFailed && totalCount !== 0 && (
        <SectionHeader
          title={t(isFiltered ? 'nutrition.recipes.results' : unfilteredTitleKey)}
          detail={totalCount ? t('nutrition.recipes.count', { count: totalCount }) : undefined}
        />
      )}
    </Column>
  );

  return (
    <PagedGrid
      items={hasFailed ? [] : recipes}
      renderTile={(recipe) => <RecipeTile recipe={recipe} />}
      query={query}
      header={header}
      emptyState={renderEmptyState()}
      resetKey={q}
      skeletonAspectRatio={aspectRatios.dish}
    />
  );
}
