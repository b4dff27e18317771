import type { Page } from '@playwright/test';

import { openApp, type TestAccount } from '@/e2e/support/accounts';
import { expect, test } from '@/e2e/support/fixtures';
import { swipeRowOpen } from '@/e2e/support/gestures';
import { goOffline, goOnline } from '@/e2e/support/network';
import type { MealPlan, MealPlanPage } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';
import { getMenuWeekStart, listMeals } from '@/lib/nutrition/menu';

async function createListForTwo(page: Page) {
  await page.getByRole('button', { name: 'See menu' }).click();
  await page.getByRole('button', { name: 'Create shopping list' }).click();
  await page.getByRole('button', { name: 'More people' }).click();
  await page.getByRole('button', { name: 'Create my list' }).click();
}

/** Returns the first fruit or vegetable that several of this week's recipes weigh in grams. */
async function findSharedIngredient({ api }: TestAccount) {
  const { data: weeks } = await api.get<MealPlanPage>('/meal-plans');
  const week = weeks.items.find(({ weekStart }) => weekStart === getMenuWeekStart(getToday()))!;
  const { data: plan } = await api.get<MealPlan>(`/meal-plans/${week.id}`);
  const occurrences = listMeals(plan)
    .flatMap(({ recipe }) => recipe.ingredients.map((row) => ({ ...row, recipe })))
    .filter(({ aisle, unit }) => aisle === 'produce' && unit === 'g')
    .sort((first, second) => first.name.localeCompare(second.name));
  const { name } = occurrences.find((occurrence) =>
    occurrences.some(
      (other) => other.name === occurrence.name && other.recipe !== occurrence.recipe,
    ),
  )!;
  const gramsPerPerson = occurrences
    .filter((occurrence) => occurrence.name === name)
    .reduce((sum, { qty, recipe }) => sum + qty / recipe.servings, 0);
  return { name, gramsPerPerson };
}

test('acceptance check 9: a shared ingredient appears once with the summed quantity', async ({
  page,
  signIn,
}) => {
  const { name, gramsPerPerson } = await findSharedIngredient(await signIn());
  const grams = Math.round(2 * gramsPerPerson);
  const quantity = grams < 1000 ? `${grams} g` : `${Number((grams / 1000).toFixed(2))} kg`;

  await createListForTwo(page);

  const row = page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
  await expect(row).toHaveCount(1);
  await expect(row).toHaveAccessibleName(`${name}, ${quantity}`);
});

test('offline changes to the list survive a restart and reach another device', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  const account = await signIn();
  await createListForTwo(page);
  const checkedName = (await page.getByRole('checkbox').nth(0).getAttribute('aria-label'))!;
  const deletedName = (await page.getByRole('checkbox').nth(1).getAttribute('aria-label'))!;
  const getRow = (device: Page, name: string) =>
    device.getByRole('checkbox', { name, exact: true });

  async function expectChanges(device: Page) {
    await device.getByRole('button', { name: 'Shopping list' }).click();
    await expect(getRow(device, 'Birthday candles')).toBeVisible();
    await expect(getRow(device, checkedName)).toBeChecked();
    await expect(getRow(device, deletedName)).toHaveCount(0);
  }

  await goOffline(page);
  await getRow(page, checkedName).click();
  await (await swipeRowOpen(page, getRow(page, deletedName))).click();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('Birthday candles');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await getRow(page, 'Birthday candles').waitFor();
  await page.reload();
  await expectChanges(page);

  await goOnline(page);
  await expect
    .poll(async () => (await account.getSnapshot()).shoppingItems.map(({ name }) => name))
    .toContain('Birthday candles');
  const tablet = await openSecondDevice();
  await openApp(tablet, account);
  await expectChanges(tablet);
});

test('this week’s menu and recipes open offline after a restart', async ({ page, signIn }) => {
  await signIn();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('offlinePlans'));
  await goOffline(page);
  await page.reload();

  await page.getByRole('button', { name: 'See menu' }).click();
  await page.getByRole('button', { name: /Dinner · \d+ min/ }).click();
  await page.getByRole('tab', { name: 'Steps' }).click();

  await expect(page.getByRole('listitem').first()).toHaveText(/^1.+\.$/);
});

test('the recipe grid loads further pages and tolerates a typo', async ({
  page,
  signIn,
  openTab,
}) => {
  const { api } = await signIn();
  const { data } = await api.get('/recipes', { params: { limit: 25 } });
  await openTab('Nutrition');
  await page.getByRole('heading', { name: 'All recipes' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByRole('button', { name: data.items[24].title }).last()).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ intervals: [0] });

  await page.getByRole('button', { name: 'Search recipes' }).click();
  await page.getByRole('searchbox').fill('Shakshouka');
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Classic Shakshuka with Feta' })).toBeInViewport();
});
