import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildMealPlan, buildRecipe, mockMealPlans } from '@/__tests__/nutrition/builders';
import { apiMock } from '@/__tests__/support/api-mock';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { NutritionScreen } from '@/app/nutrition/nutrition-screen';

const recipe = buildRecipe();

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
  await pressControl('checkbox', 'Vegan');
  await pressControl('checkbox', 'Gluten-free');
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
