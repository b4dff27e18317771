import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildMealPlan, buildRecipe, mockMealPlans } from '@/__tests__/nutrition/builders';
import { apiMock } from '@/__tests__/support/api-mock';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { NutritionScreen } from '@/app/nutrition/nutrition-screen';
import { RecipeScreen } from '@/app/nutrition/recipe-screen';
import { storeEntitlement } from '@/lib/sync/member-store';

const recipe = buildRecipe();

describe('Recipe', () => {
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
    await userEvent.press(screen.getByRole('tab', { name: 'Steps' }));
    expect(screen.getByText('Simmer the rice.')).toBeOnTheScreen();
  });

  it('adds the chosen servings to the shopping list', async () => {
    const { getMemberData } = await renderRecipe();
    await pressButton('More servings');
    await pressButton('Add to shopping list');
    expect(getMemberData().shoppingItems.map(({ qty }) => qty)).toEqual([500, 1.25]);
    expect(screen.getByRole('button', { name: 'View shopping list' })).toBeOnTheScreen();
  });

  it('unchecks the ingredients when she adds a recipe that she has shopped for', async () => {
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
});

describe('Recipes', () => {
  function mockRecipes(url: string, totalCount: number) {
    apiMock
      .onGet(url)
      .reply(200, { items: totalCount ? [recipe] : [], nextCursor: null, totalCount });
  }

  async function searchRecipes(text: string) {
    await pressButton('Search recipes');
    await userEvent.paste(screen.getByLabelText('Dish or ingredient'), text);
  }

  it('requests every selected diet tag', async () => {
    mockRecipes('/recipes?q=&dietTag=vegan&dietTag=glutenFree', 7);
    await renderScreen(NutritionScreen);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Vegan' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Gluten-free' }));
    expect(await screen.findByText('7 recipes')).toBeOnTheScreen();
  });

  it('offers all recipes when nothing matches', async () => {
    mockRecipes('/recipes?q=', 216);
    mockRecipes('/recipes?q=haggis', 0);
    await renderScreen(NutritionScreen);
    await searchRecipes(' haggis ');
    await pressButton('Show all recipes');
    expect(await screen.findByText('216 recipes')).toBeOnTheScreen();
  });

  it('searches this week’s recipes offline, ignoring case and accents', async () => {
    mockMealPlans(buildMealPlan([recipe, buildRecipe({ id: 2, title: 'Açaí Bowl' })]));
    await renderScreen(NutritionScreen);
    act(() => onlineManager.setOnline(false));
    await screen.findByText('2 recipes');
    await searchRecipes('ACAI');
    expect(await screen.findByText('1 recipe')).toBeOnTheScreen();
  });
});
