import type { MealPlan, Recipe, ShoppingItem, ShoppingItemContent } from '@/lib/api/generated';
import { groupValues } from '@/lib/collections';
import { listMeals } from '@/lib/nutrition/menu';
import { scaleIngredients } from '@/lib/nutrition/recipes';
import { sumQuantities } from '@/lib/shopping/quantities';

/** Ids depend only on `idPrefix`, ingredient and unit, so a repeated call doubles nothing. */
function buildIngredientItems(
  idPrefix: string,
  recipes: Recipe[],
  servings: number,
): ShoppingItemContent[] {
  const uses = recipes.flatMap((recipe) =>
    scaleIngredients(recipe, servings).map((row) => ({ ...row, recipeId: recipe.id })),
  );
  return groupValues(uses, (use) => use.ingredientId).flatMap((group) => {
    const { ingredientId, name, pluralName, aisle } = group[0];
    return sumQuantities(group).map(({ qty, unit }) => ({
      id: `${idPrefix}:${ingredientId}:${unit}`,
      mealPlanId: null,
      weekStart: null,
      recipeIds: [...new Set(group.map((use) => use.recipeId))],
      ingredientId,
      name,
      pluralName,
      qty,
      unit,
      aisle,
    }));
  });
}

export function buildMenuItems(plan: MealPlan, householdSize: number): ShoppingItemContent[] {
  const recipes = listMeals(plan).map((meal) => meal.recipe);
  return buildIngredientItems(`menu:${plan.id}`, recipes, householdSize).map((item) => ({
    ...item,
    mealPlanId: plan.id,
    weekStart: plan.weekStart,
  }));
}

export function buildRecipeItems(recipe: Recipe, servings: number): ShoppingItemContent[] {
  return buildIngredientItems(`recipe:${recipe.id}`, [recipe], servings);
}

export function buildManualItem(id: string, name: string): ShoppingItemContent {
  return {
    id,
    mealPlanId: null,
    weekStart: null,
    recipeIds: [],
    ingredientId: null,
    name,
    pluralName: null,
    qty: null,
    unit: null,
    aisle: 'other',
  };
}

/** Adds `contents` unchecked. An existing item takes the new content and keeps its check. */
export function upsertItems(
  items: ShoppingItem[],
  contents: ShoppingItemContent[],
): ShoppingItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const content of contents) {
    itemsById.set(content.id, { ...content, checked: itemsById.get(content.id)?.checked ?? false });
  }
  return [...itemsById.values()];
}

/** Like `upsertItems`, and removes every other menu item. The list holds one menu at a time. */
export function replaceMenuItems(
  items: ShoppingItem[],
  contents: ShoppingItemContent[],
): ShoppingItem[] {
  const savedIds = new Set(contents.map(({ id }) => id));
  return upsertItems(items, contents).filter(
    ({ id, mealPlanId }) => mealPlanId === null || savedIds.has(id),
  );
}
