import { screen } from '@testing-library/react-native';

import { buildMealPlan, buildRecipe, mockMealPlans } from '@/__tests__/nutrition/builders';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/render-screen';
import { MealPlanScreen } from '@/app/nutrition/meal-plan-screen';
import { BoardMenuSection } from '@/components/nutrition/board-menu-section';

const pilaf = buildRecipe();
const soup = buildRecipe({ id: 2, title: 'Tomato Soup', kcal: 620, proteinG: 20 });

it('totals the energy and protein of the day', async () => {
  const plan = buildMealPlan([pilaf, soup]);
  plan.days[0]!.meals.unshift({ slot: 'lunch', recipeId: soup.id });
  mockMealPlans(plan);
  await renderScreen(MealPlanScreen);
  expect(await screen.findByText('1,120 kcal · 32 g protein')).toBeOnTheScreen();
});

it('opens a recipe of the selected day', async () => {
  mockMealPlans(buildMealPlan([pilaf, soup]));
  const { onNavigate } = await renderScreen(MealPlanScreen);
  await pressControl('tab', /Tuesday/);
  await pressButton(/Tomato Soup/);
  expect(onNavigate).toHaveBeenCalledWith('Recipe', { recipeId: soup.id });
});

it('skips the weeks that have no menu', async () => {
  mockMealPlans(buildMealPlan([soup], { weekStart: '2027-01-25' }));
  await renderScreen(MealPlanScreen);
  await screen.findByText('No menu for this week yet');
  await pressButton('Next week');
  expect(await screen.findByText('Tomato Soup')).toBeOnTheScreen();
  expect(screen.getByText('25 to 31 January')).toBeOnTheScreen();
});

it('creates the list for the household and remembers its size', async () => {
  mockMealPlans(buildMealPlan([pilaf]));
  const { getMemberData } = await renderScreen(MealPlanScreen);
  await pressButton('Create shopping list');
  await pressButton('More people');
  await pressButton('Create my list');
  expect(getMemberData()).toMatchObject({
    profile: { householdSize: 2 },
    shoppingItems: [{ name: 'Rice', qty: 200 }, { name: 'Onion' }],
  });
});

it('loads the menu again after an error', async () => {
  await renderScreen(MealPlanScreen);
  await screen.findByText('We couldn’t load the menu');
  mockMealPlans(buildMealPlan([pilaf]));
  await pressButton('Try again');
  expect(await screen.findByText('Onion Pilaf')).toBeOnTheScreen();
});

it('leads a visitor to the Paywall', async () => {
  const snapshot = buildSnapshot({ entitlement: buildEntitlement({ status: 'none' }) });
  const { onNavigate } = await renderScreen(MealPlanScreen, { snapshot });
  await pressButton('See memberships');
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

it('shows only upcoming meals on the Board', async () => {
  jest.setSystemTime(new Date('2027-01-12T19:00:00'));
  const plan = buildMealPlan([pilaf, soup]);
  plan.days[1]!.meals.unshift({ slot: 'lunch', recipeId: pilaf.id });
  mockMealPlans(plan);
  await renderScreen(BoardMenuSection);
  expect(await screen.findByText('Tonight · Dinner · 620 kcal')).toBeOnTheScreen();
  expect(screen.queryByText('Onion Pilaf')).not.toBeOnTheScreen();
});
