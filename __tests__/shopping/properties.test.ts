import fc from 'fast-check';

import { buildIngredient, buildMealPlan, buildRecipe } from '@/__tests__/nutrition/builders';
import type { Unit } from '@/lib/api/generated';
import { buildMenuItems, buildRecipeItems, upsertItems } from '@/lib/shopping/items';
import { mergeIngredients } from '@/lib/shopping/merging';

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

/** Merges a random menu and added recipes in a random order, and calls `checkRows` on the result. */
function assertForEachList(checkRows) {
  const listArbitrary = fc.record({
    dinners: recipesArbitrary,
    addedRecipes: recipesArbitrary,
    householdSize: servingsArbitrary,
  });
  fc.assert(
    fc.property(
      listArbitrary,
      fc.gen(),
      ({ dinners, addedRecipes, householdSize }, generateValue) => {
        const items = [
          ...buildMenuItems(buildMealPlan(dinners), householdSize),
          ...addedRecipes.flatMap((recipe) => buildRecipeItems(recipe, householdSize)),
        ];
        const shuffledItems = generateValue(fc.shuffledSubarray, items, {
          minLength: items.length,
        });
        const scaledIngredients = [...dinners, ...addedRecipes].flatMap(
          ({ ingredients, servings }) =>
            ingredients.map((row) => ({ ...row, qty: (row.qty / servings) * householdSize })),
        );
        checkRows(mergeIngredients(upsertItems([], shuffledItems)), scaledIngredients);
      },
    ),
  );
}

it('lists each ingredient in one row', () => {
  assertForEachList((rows, scaledIngredients) => {
    const expectedNames = new Set(scaledIngredients.map(({ name }) => name));
    expect(rows.map(({ name }) => name).sort()).toEqual([...expectedNames].sort());
  });
});

it('preserves every ingredient’s total', () => {
  assertForEachList((rows, scaledIngredients) => {
    const totals = sumByDimension(
      rows.flatMap(({ name, quantities }) => quantities.map((quantity) => ({ name, ...quantity }))),
    );
    const expectedEntries = Object.entries(sumByDimension(scaledIngredients)).map(
      ([key, total]) => [key, expect.closeTo(total, 7)],
    );
    expect(totals).toEqual(Object.fromEntries(expectedEntries));
  });
});
