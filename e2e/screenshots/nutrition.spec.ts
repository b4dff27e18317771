import { createAccount, openApp } from '@/e2e/support/accounts';
import { API_URL } from '@/e2e/support/addresses';
import { swipeRowOpen } from '@/e2e/support/gestures';
import { failRequests, goOffline, stallRequests } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';

const CONTENT_PATHS = ['/recipes', '/meal-plans', '/articles'];
const RECIPE_TITLE = 'Salmon and Asparagus Traybake';

test('recipes and tips', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn();
  await openTab('Nutrition');
  await page.getByText(t('nutrition.recipes.tonight')).waitFor();
  await page
    .getByRole('button', { name: /\d min$/ })
    .first()
    .waitFor();
  await captureScreen('recipes');

  await page.getByRole('tab', { name: t('nutrition.sections.tips') }).click();
  const article = page.getByRole('button', { name: 'How much protein' });
  await article.waitFor();
  await captureScreen('tips');
  await article.click();
  await page.getByText('Three eggs').waitFor();
  await captureScreen('article');
  await page.getByText('Three eggs').scrollIntoViewIfNeeded();
  await captureScreen('article-scrolled');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('nutrition.recipes.search') }).click();
  await page.getByRole('searchbox').fill('zzzz');
  await page.getByText(t('nutrition.recipes.noMatchTitle')).waitFor();
  await captureScreen('recipes-no-match');
  await page.getByRole('searchbox').fill('salmon');
  await page.getByRole('button', { name: RECIPE_TITLE }).waitFor();
  await captureScreen('recipes-search');
  await page.getByRole('button', { name: RECIPE_TITLE }).click();
  await page.getByRole('button', { name: t('shopping.addRecipe') }).waitFor();
  await captureScreen('recipe');
  await page.getByRole('tab', { name: t('nutrition.recipe.steps') }).click();
  await page.getByText(t('nutrition.recipe.allergyNote')).scrollIntoViewIfNeeded();
  await captureScreen('recipe-steps');
});

test('menu and shopping list', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn();
  await openTab('Nutrition');
  await page.getByRole('tab', { name: t('nutrition.sections.mealPlans') }).click();
  await page.getByRole('button', { name: t('shopping.create') }).waitFor();
  await captureScreen('meal-plan');
  await page.getByRole('button', { name: t('shopping.create') }).click();
  await page.getByRole('button', { name: t('shopping.morePeople') }).click();
  await captureScreen('meal-plan-household');

  await page.getByRole('button', { name: t('shopping.createConfirm') }).click();
  for (const index of [3, 1, 0]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen('shopping-list');
  await page.getByRole('button', { name: t('shopping.options') }).click();
  await page.getByRole('button', { name: t('shopping.edit') }).click({ trial: true });
  await captureScreen('shopping-list-options');
  await page.getByRole('button', { name: t('shopping.edit') }).click();
  await page.getByRole('button', { name: t('shopping.add'), exact: true }).click();
  await captureScreen('shopping-list-editing');

  await page.getByRole('button', { name: t('common.back') }).click();
  await openTab('Board');
  await page.getByRole('button', { name: t('shopping.title') }).scrollIntoViewIfNeeded();
  await captureScreen('board-menu');

  await openTab('Nutrition');
  await goOffline(page);
  await page.getByRole('tab', { name: t('nutrition.sections.recipes') }).click();
  await page.getByText(t('nutrition.recipes.offline')).waitFor();
  await captureScreen('recipes-offline');
  await page.getByRole('button', { name: t('shopping.title') }).click();
  await page.getByRole('textbox').fill('The big bag of decaf coffee beans from the market stall');
  await page.getByRole('button', { name: t('shopping.add'), exact: true }).click();
  await captureScreen('shopping-list-offline');
});

test.describe('swiped row', () => {
  test.use({ allowsClippedText: true });

  test('shopping list', async ({ page, t, signIn, captureScreen }) => {
    await signIn();
    for (const name of [
      t('nutrition.menu.open'),
      t('shopping.create'),
      t('shopping.createConfirm'),
    ]) {
      await page.getByRole('button', { name }).click();
    }
    const deleteButton = await swipeRowOpen(page, page.getByRole('checkbox').nth(2));
    await deleteButton.click({ trial: true });
    await captureScreen('shopping-list-swiped');
  });
});

test('visitor', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ entitlementStatus: 'none' });
  await page.getByRole('button', { name: t('shopping.title') }).scrollIntoViewIfNeeded();
  await captureScreen('board-menu-locked');
  await page.getByRole('button', { name: t('shopping.title') }).click();
  await captureScreen('shopping-list-empty');
  await page.getByRole('textbox').fill('Soap');
  await page.getByRole('button', { name: t('shopping.openMenu') }).click();
  await page.getByText(t('shopping.discardTitle')).waitFor();
  await captureScreen('shopping-list-discard');
  await page.getByRole('button', { name: t('common.discard') }).click();
  await page.getByRole('button', { name: t('nutrition.join') }).waitFor();
  await captureScreen('meal-plan-locked');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('nutrition.recipes.search') }).click();
  await page.getByRole('searchbox').fill('salmon');
  await page.getByRole('button', { name: RECIPE_TITLE }).click();
  await page.getByText(t('nutrition.recipe.lockedTitle')).waitFor();
  await captureScreen('recipe-locked');

  for (const state of ['loading', 'error']) {
    await page.getByRole('button', { name: t('common.back') }).click();
    await (state === 'loading' ? stallRequests : failRequests)(page, '/recipes/');
    await page.getByRole('button', { name: 'Smoked Salmon and Cucumber Toast' }).click();
    await captureScreen(`recipe-${state}`);
  }
});

for (const state of ['loading', 'error', 'empty'] as const) {
  test(`${state} state`, async ({ page, t, openTab, captureScreen }) => {
    for (const path of CONTENT_PATHS) {
      if (state === 'loading') await stallRequests(page, path);
      if (state === 'error') await failRequests(page, path);
      if (state === 'empty') {
        const json = { items: [], nextCursor: null, totalCount: 0 };
        await page.route(`${API_URL}${path}*`, (route) => route.fulfill({ json }));
      }
    }
    await openApp(page, await createAccount());
    await openTab('Nutrition');
    await captureScreen(`recipes-${state}`);
    await page.getByRole('tab', { name: t('nutrition.sections.mealPlans') }).click();
    await captureScreen(`meal-plan-${state}`);
    await page.getByRole('tab', { name: t('nutrition.sections.tips') }).click();
    await captureScreen(`tips-${state}`);
  });
}
