import { buildMealPlan, buildRecipe } from '@/__tests__/nutrition/builders';
import { buildSnapshot } from '@/__tests__/support/builders';
import type { ShoppingItemContent } from '@/lib/api/generated';
import { buildManualItem, buildMenuItems, buildRecipeItems } from '@/lib/shopping/items';
import { appendOperation, applyOperations, type Operation } from '@/lib/sync/operations';

const operationId = 'operation';
const recipe = buildRecipe();
const plan = buildMealPlan([recipe]);
const RICE_ID = 'menu:1:4:g';

function buildMenuOperation(items: ShoppingItemContent[]): Operation {
  return { type: 'replaceMenuShoppingItems', operationId, items };
}

function buildSaveOperation(items: ShoppingItemContent[]): Operation {
  return { type: 'saveShoppingItems', operationId, items };
}

function buildRiceCheckOperation(checked: boolean): Operation {
  return { type: 'checkShoppingItems', operationId, ids: [RICE_ID], checked };
}

function listItemsAfter(...operations: Operation[]) {
  return applyOperations(buildSnapshot(), operations.reduce(appendOperation, [])).shoppingItems;
}

describe('creating the same week again', () => {
  const menuForTwo = buildMenuOperation(buildMenuItems(plan, 2));
  const menuForThree = buildMenuOperation(buildMenuItems(plan, 3));

  it('replaces the quantities', () => {
    expect(listItemsAfter(menuForTwo, menuForThree).map(({ qty }) => qty)).toEqual([300, 0.75]);
  });

  it('keeps the checks', () => {
    const items = listItemsAfter(menuForTwo, buildRiceCheckOperation(true), menuForThree);
    expect(items.map(({ checked }) => checked)).toEqual([true, false]);
  });

  it('keeps typed items', () => {
    const soapOperation = buildSaveOperation([buildManualItem('soap', 'Soap')]);
    const items = listItemsAfter(menuForTwo, soapOperation, menuForThree);
    expect(items.map(({ name }) => name)).toEqual(['Rice', 'Onion', 'Soap']);
  });
});

it('replaces only the menu when another week is created', () => {
  const items = listItemsAfter(
    buildMenuOperation(buildMenuItems(plan, 2)),
    buildSaveOperation(buildRecipeItems(recipe, 4)),
    buildMenuOperation(buildMenuItems({ ...plan, id: 2 }, 2)),
  );
  expect(items.map(({ mealPlanId }) => mealPlanId)).toEqual([null, null, 2, 2]);
});

it('overwrites the servings of a recipe that is added again', () => {
  const items = listItemsAfter(
    buildSaveOperation(buildRecipeItems(recipe, 4)),
    buildSaveOperation(buildRecipeItems(recipe, 6)),
  );
  expect(items.map(({ qty }) => qty)).toEqual([600, 1.5]);
});

it('does not restore a deleted item when it is checked', () => {
  const items = listItemsAfter(
    buildMenuOperation(buildMenuItems(plan, 2)),
    { type: 'deleteShoppingItems', operationId, ids: [RICE_ID] },
    buildRiceCheckOperation(true),
  );
  expect(items).toMatchObject([{ name: 'Onion' }]);
});

it('keeps only the latest unsent check of a row', () => {
  expect(appendOperation([buildRiceCheckOperation(true)], buildRiceCheckOperation(false))).toEqual([
    buildRiceCheckOperation(false),
  ]);
});
