import { buildMealPlan, buildRecipe } from '@/__tests__/nutrition/builders';
import { buildSnapshot } from '@/__tests__/support/builders';
import type { ShoppingItemContent } from '@/lib/api/generated';
import { buildManualItem, buildMenuItems, buildRecipeItems } from '@/lib/shopping/items';
import { appendOperation, applyOperations, type Operation } from '@/lib/sync/operations';

const operationId = 'operation';
const recipe = buildRecipe();
const plan = buildMealPlan([recipe]);
const RICE_ID = 'menu:1:4:g';

function replaceMenu(items: ShoppingItemContent[]): Operation {
  return { type: 'replaceMenuShoppingItems', operationId, items };
}

function saveItems(items: ShoppingItemContent[]): Operation {
  return { type: 'saveShoppingItems', operationId, items };
}

function checkRice(checked: boolean): Operation {
  return { type: 'checkShoppingItems', operationId, ids: [RICE_ID], checked };
}

function applyOffline(...operations: Operation[]) {
  return applyOperations(buildSnapshot(), operations.reduce(appendOperation, [])).shoppingItems;
}

it('keeps checks and typed items, and doubles nothing, when a week is created again', () => {
  const items = applyOffline(
    replaceMenu(buildMenuItems(plan, 2)),
    checkRice(true),
    saveItems([buildManualItem('soap', 'Soap')]),
    replaceMenu(buildMenuItems(plan, 3)),
  );
  expect(items).toMatchObject([
    { name: 'Rice', qty: 300, checked: true },
    { name: 'Onion', qty: 0.75, checked: false },
    { name: 'Soap' },
  ]);
});

it('replaces only the menu when another week is created', () => {
  const items = applyOffline(
    replaceMenu(buildMenuItems(plan, 2)),
    saveItems(buildRecipeItems(recipe, 4)),
    replaceMenu(buildMenuItems({ ...plan, id: 2 }, 2)),
  );
  expect(items.map(({ mealPlanId }) => mealPlanId)).toEqual([null, null, 2, 2]);
});

it('overwrites the servings of a recipe that is added again', () => {
  const items = applyOffline(
    saveItems(buildRecipeItems(recipe, 4)),
    saveItems(buildRecipeItems(recipe, 6)),
  );
  expect(items.map(({ qty }) => qty)).toEqual([600, 1.5]);
});

it('does not restore a deleted item when it is checked', () => {
  const items = applyOffline(
    replaceMenu(buildMenuItems(plan, 2)),
    { type: 'deleteShoppingItems', operationId, ids: [RICE_ID] },
    checkRice(true),
  );
  expect(items).toMatchObject([{ name: 'Onion' }]);
});

it('keeps only the latest unsent check of a row', () => {
  expect(appendOperation([checkRice(true)], checkRice(false))).toEqual([checkRice(false)]);
});
