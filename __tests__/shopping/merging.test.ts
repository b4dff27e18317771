import fc from 'fast-check';

import { buildIngredient, buildMealPlan, buildRecipe } from '@/__tests__/nutrition/builders';
import type { Recipe, RecipeIngredient, Unit } from '@/lib/api/generated';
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

describe('for any menu and added recipes', () => {
  const CONVERSIONS: Record<Unit, [string, number]> = {
    g: ['mass', 0.001],
    kg: ['mass', 1],
    ml: ['volume', 0.001],
    l: ['volume', 1],
    tsp: ['spoons', 5],
    tbsp: ['spoons', 15],
    cup: ['cups', 1],
    piece: ['count', 1],
  };

  function sumByDimension(entries: { name: string; qty: number; unit: Unit }[]) {
    const totals: Record<string, number> = {};
    for (const { name, qty, unit } of entries) {
      const [dimension, factor] = CONVERSIONS[unit];
      totals[`${name} ${dimension}`] = (totals[`${name} ${dimension}`] ?? 0) + qty * factor;
    }
    return totals;
  }

  const servingsArbitrary = fc.integer({ min: 1, max: 12 });
  const ingredientArbitrary = fc
    .tuple(
      fc.constantFrom('flour', 'tomato', 'milk'),
      fc.double({ min: 0.01, max: 1000, noNaN: true }),
      fc.constantFrom(...(Object.keys(CONVERSIONS) as Unit[])),
    )
    .map((values) => buildIngredient(...values));
  const recipesArbitrary = fc
    .array(fc.record({ servings: servingsArbitrary, ingredients: fc.array(ingredientArbitrary) }), {
      maxLength: 7,
    })
    .map((recipes) => recipes.map((fields, id) => buildRecipe({ id, ...fields })));

  it('preserves every ingredient’s total in any order', () => {
    fc.assert(
      fc.property(
        recipesArbitrary,
        recipesArbitrary,
        servingsArbitrary,
        fc.gen(),
        (dinners, extras, people, generate) => {
          const contents = [
            ...buildMenuItems(buildMealPlan(dinners), people),
            ...extras.flatMap((recipe) => buildRecipeItems(recipe, people)),
          ];
          const shuffled = generate(fc.shuffledSubarray, contents, { minLength: contents.length });
          const rows = mergeIngredients(upsertItems([], shuffled));

          const totals = sumByDimension(
            rows.flatMap(({ name, quantities }) =>
              quantities.map((quantity) => ({ name, ...quantity })),
            ),
          );
          const expectedTotals = sumByDimension(
            [...dinners, ...extras].flatMap(({ ingredients, servings }) =>
              ingredients.map((row) => ({ ...row, qty: (row.qty / servings) * people })),
            ),
          );
          expect(new Set(rows.map(({ name }) => name)).size).toBe(rows.length);
          expect(Object.keys(totals).sort()).toEqual(Object.keys(expectedTotals).sort());
          for (const [key, total] of Object.entries(expectedTotals))
            expect(totals[key]).toBeCloseTo(total, 7);
        },
      ),
    );
  });
});
