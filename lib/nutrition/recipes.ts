import type { DietTag, Recipe, RecipeIngredient, RecipePage } from '@/lib/api/generated';
import { normalizeSearchText } from '@/lib/text';

export const DIET_TAGS: DietTag[] = [
  'vegetarian',
  'glutenFree',
  'highProtein',
  'vegan',
  'dairyFree',
];

/** The range of a recipe's servings, and of the profile's `householdSize`. */
export const SERVINGS_RANGE = { min: 1, max: 12 };

/** Without an entitlement, it has only a title and images. */
export type ListedRecipe = RecipePage['items'][number];

export type RecipeFilters = { q: string; dietTag: DietTag[] };

export function scaleIngredients(recipe: Recipe, servings: number): RecipeIngredient[] {
  return recipe.ingredients.map((row) => ({ ...row, qty: (row.qty * servings) / recipe.servings }));
}

/** Omits "vegetarian" where "vegan" implies it. */
export function listVisibleTags(dietTags: DietTag[]): DietTag[] {
  return dietTags.filter((tag) => tag !== 'vegetarian' || !dietTags.includes('vegan'));
}

/** The offline counterpart of the server's search. It does not correct typos. */
export function filterRecipes(recipes: Recipe[], { q, dietTag }: RecipeFilters): Recipe[] {
  const words = normalizeSearchText(q).split(/[\s,'’-]+/);
  return recipes.filter(({ title, ingredients, dietTags }) => {
    const names = ingredients.flatMap(({ name, pluralName }) => [name, pluralName]);
    const searchText = normalizeSearchText([title, ...names, ...dietTags].join(' '));
    return (
      dietTag.every((tag) => dietTags.includes(tag)) &&
      words.every((word) => searchText.includes(word))
    );
  });
}
