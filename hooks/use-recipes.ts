import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsEntitled } from '@/hooks/use-entitlement';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMealPlan, useMenus } from '@/hooks/use-menus';
import { useToday } from '@/hooks/use-today';
import { getRecipe, listRecipes, type GetRecipeResponse } from '@/lib/api/generated';
import { filterRecipes, type ListedRecipe, type RecipeFilters } from '@/lib/nutrition/recipes';

// The responses depend on the entitlement, so it is part of each query key.

type RecipeSearch = {
  /** Undefined until the first page has loaded. */
  recipes: ListedRecipe[] | undefined;
  totalCount: number | undefined;
  /** Undefined while the device is offline and the results come from this week's stored menu. */
  query: UseInfiniteQueryResult | undefined;
};

export function useRecipeSearch(filters: RecipeFilters): RecipeSearch {
  const isEntitled = useIsEntitled();
  const isOnline = useIsOnline();
  const { plan } = useMealPlan(useToday());
  const query = useInfiniteQuery({
    queryKey: ['recipes', filters, isEntitled],
    queryFn: async ({ pageParam, signal }) =>
      (await listRecipes({ query: { ...filters, cursor: pageParam }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  if (!isOnline && plan) {
    const recipes = filterRecipes(plan.recipes, filters);
    return { recipes, totalCount: recipes.length, query: undefined };
  }
  const pages = query.data?.pages;
  // A recipe that is published between two page requests repeats another on the second page.
  const recipesById = new Map(pages?.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return { recipes: pages && [...recipesById.values()], totalCount: pages?.[0]?.totalCount, query };
}

type RecipeState = Pick<UseQueryResult, 'error' | 'refetch'> & { recipe?: GetRecipeResponse };

/** A recipe of a stored menu is available at once, also offline. */
export function useRecipe(recipeId: number): RecipeState {
  const isEntitled = useIsEntitled();
  const { menus } = useMenus();
  const { data, error, refetch } = useQuery({
    queryKey: ['recipe', recipeId, isEntitled],
    queryFn: async ({ signal }) => (await getRecipe({ path: { id: recipeId }, signal })).data,
  });
  const storedRecipes = menus?.offlinePlans.flatMap(({ recipes }) => recipes);
  return { recipe: data ?? storedRecipes?.find(({ id }) => id === recipeId), error, refetch };
}
