import { act, screen } from '@testing-library/react-native';

import { buildRecipe } from '@/__tests__/nutrition/builders';
import { apiMock } from '@/__tests__/support/api-mock';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressButtons, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { RecipeScreen } from '@/app/nutrition/recipe-screen';
import { storeEntitlement } from '@/lib/sync/member-store';

const recipe = buildRecipe();
const params = { recipeId: recipe.id };

async function renderRecipe() {
  apiMock.onGet('/recipes/1').reply(200, recipe);
  const result = await renderScreen(RecipeScreen, { params });
  await screen.findByText(recipe.title);
  return result;
}

it('scales the ingredients with the servings', async () => {
  await renderRecipe();
  await pressButton('Fewer servings');
  expect(screen.getByText('300 g')).toBeOnTheScreen();
  expect(screen.getByText('¾')).toBeOnTheScreen();
});

it('shows the steps', async () => {
  await renderRecipe();
  await pressControl('tab', 'Steps');
  expect(screen.getByText('Simmer the rice.')).toBeOnTheScreen();
});

it('adds the chosen servings to the shopping list', async () => {
  const { getMemberData } = await renderRecipe();
  await pressButtons('More servings', 'Add to shopping list');
  expect(getMemberData().shoppingItems.map(({ qty }) => qty)).toEqual([500, 1.25]);
});

it('links to the shopping list once the recipe is on it', async () => {
  await renderRecipe();
  await pressButton('Add to shopping list');
  expect(screen.getByRole('button', { name: 'View shopping list' })).toBeOnTheScreen();
});

it('unchecks the ingredients when a recipe is added again', async () => {
  const { account, getMemberData } = await renderRecipe();
  await pressButton('Add to shopping list');
  const ids = getMemberData().shoppingItems.map(({ id }) => id);
  const check = { type: 'checkShoppingItems', operationId: 'check', ids, checked: true };
  await act(async () => account.syncLoop.queueOperation(check));
  await pressButton('Add to shopping list');
  expect(getMemberData().shoppingItems.map(({ checked }) => checked)).toEqual([false, false]);
});

it('unlocks when a visitor subscribes', async () => {
  const { id, title, coverUrl, thumbnailUrl } = recipe;
  apiMock.onGet('/recipes/1').reply(200, { id, title, coverUrl, thumbnailUrl });
  const snapshot = buildSnapshot({ entitlement: buildEntitlement({ status: 'none' }) });
  const { account } = await renderScreen(RecipeScreen, { params, snapshot });
  await screen.findByText('Cook this with a membership');

  apiMock.onGet('/recipes/1').reply(200, recipe);
  act(() => storeEntitlement(account.memberStore, buildEntitlement()));
  expect(await screen.findByText('400 g')).toBeOnTheScreen();
});
