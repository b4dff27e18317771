import { buildIngredient, buildMealPlan, buildRecipe } from '@/__tests__/nutrition/builders';
import type { Recipe, RecipeIngredient } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { formatRow } from '@/lib/shopping/formatting';
import {
  buildManualItem,
  buildMenuItems,
  buildRecipeItems,
  upsertItems,
} from '@/lib/shopping/items';
import { groupByAisle, mergeIngredients } from '@/lib/shopping/merging';

function listMenuRows(dinners: Recipe[], householdSize: number) {
  const items = upsertItems([], buildMenuItems(buildMealPlan(dinners), householdSize));
  return mergeIngredients(items).map((row) => formatRow(row, i18n.t));
}

function mergeAcrossRecipes(...ingredients: RecipeIngredient[]) {
  const recipes = ingredients.map((row, id) =>
    buildRecipe({ id, servings: 1, ingredients: [row] }),
  );
  return listMenuRows(recipes, 1);
}

it('adds up convertible units and keeps the others apart in one row', () => {
  const rows = mergeAcrossRecipes(
    buildIngredient('flour', 500, 'g'),
    buildIngredient('flour', 2, 'tbsp'),
    buildIngredient('flour', 1, 'kg'),
  );
  expect(rows).toEqual([{ name: 'Flour', quantity: '1.5 kg + 2 tbsp' }]);
});

it('adds up one tomato and three tomatoes', () => {
  const rows = mergeAcrossRecipes(
    buildIngredient('tomato', 1, 'piece'),
    buildIngredient('tomato', 3, 'piece'),
  );
  expect(rows).toEqual([{ name: 'Tomatoes', quantity: '4' }]);
});

it.each([
  [0.2, 'l', '600 ml'],
  [1 / 3, 'cup', '1 cup'],
  [0.33, 'cup', '1 cup'],
  [0.67, 'piece', '2'],
] as const)('shows three times %d %s as %s', (qty, unit, quantity) => {
  const milk = buildIngredient('milk', qty, unit);
  expect(mergeAcrossRecipes(milk, milk, milk)).toEqual([{ name: 'Milk', quantity }]);
});

it('scales to the household and rounds only the total', () => {
  const recipeForFour = buildRecipe();
  expect(listMenuRows([recipeForFour, recipeForFour, recipeForFour], 2)).toEqual([
    { name: 'Onions', quantity: '2' },
    { name: 'Rice', quantity: '600 g' },
  ]);
});

it('merges by id, not by name', () => {
  const rice = buildIngredient('rice', 100, 'g');
  const rows = mergeAcrossRecipes(rice, { ...rice, name: 'Basmati' }, { ...rice, ingredientId: 9 });
  expect(rows.map((row) => row.quantity)).toEqual(['200 g', '100 g']);
});

it('never merges typed items', () => {
  const items = upsertItems(
    [],
    [buildManualItem('first', 'Rice'), buildManualItem('second', 'Rice')],
  );
  expect(mergeIngredients(items)).toHaveLength(2);
});

it('unchecks a row when another recipe needs more of it', () => {
  const boughtItems = buildRecipeItems(buildRecipe(), 4).map((item) => ({
    ...item,
    checked: true,
  }));
  const pudding = buildRecipe({ id: 2, ingredients: [buildIngredient('rice', 100, 'g')] });
  expect(mergeIngredients(upsertItems(boughtItems, buildRecipeItems(pudding, 4)))).toMatchObject([
    { name: 'Onion', checked: true },
    { name: 'Rice', checked: false, recipeCount: 2 },
  ]);
});

it('groups rows by aisle, with typed items first', () => {
  const items = upsertItems(
    [],
    [...buildRecipeItems(buildRecipe(), 4), buildManualItem('soap', 'Soap')],
  );
  const aisles = groupByAisle(mergeIngredients(items)).map(({ aisle }) => aisle);
  expect(aisles).toEqual(['other', 'produce', 'grains']);
});
