import { API_URL } from '@/e2e/support/addresses';
import { locateClassTiles } from '@/e2e/support/catalogue';
import { test } from '@/e2e/support/screenshot-fixtures';
import { expectPlaybackToAdvance, skipToEnd } from '@/e2e/support/video';

// Both are close to the longest values that the server stores.
const LONG_TITLE =
  'Slow and Steady Full-Body Mobility Flow for Tight Hips, Stiff Shoulders and Extraordinarily Long Days at a Desk';
const LONG_NAME = 'Maximiliana-Alexandrina de los Ángeles Featherstonehaugh';
const CONTENT_URL_PATTERN = `${API_URL}/{sync,classes,coaches,programs,recipes,meal-plans,articles}{*,/*}`;

test.beforeEach(async ({ page, signIn }) => {
  await page.route(CONTENT_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/"title":"[^"]*"/g, `"title":"${LONG_TITLE}"`)
      .replace(/"(coachName|displayName)":"[^"]*"/g, `"$1":"${LONG_NAME}"`);
    await route.fulfill({ response, body });
  });
  await signIn({ scenario: 'weekFour' });
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('Board and Plan', async ({ page, t, openTab, captureScreen }) => {
  const optionsButton = page.getByRole('button', { name: t('plan.options', { title: '' }) });
  await optionsButton.waitFor();
  await captureScreen('long-text-board');
  await openTab('Plan');
  await optionsButton.scrollIntoViewIfNeeded();
  await captureScreen('long-text-plan');
  await optionsButton.click();
  await page.getByRole('button', { name: t('plan.actionHints.move') }).click({ trial: true });
  await captureScreen('long-text-session-actions');
  await page.getByRole('button', { name: t('plan.actionHints.remove') }).click();
  await page.getByText(t('plan.removeTitle')).waitFor();
  await captureScreen('long-text-confirmation');
});

test('player', async ({ page, t, viewport, pressButton, captureScreen }) => {
  await pressButton(t('plan.play', { title: LONG_TITLE }));
  if (viewport!.width > viewport!.height) await pressButton(t('player.exitFullScreen'));
  await expectPlaybackToAdvance(page);
  await pressButton(t('player.pause'));
  await captureScreen('long-text-player');
  await pressButton(t('player.enterFullScreen'));
  await captureScreen('long-text-player-full-screen');
  await pressButton(t('player.minimize'));
  await captureScreen('long-text-player-mini');
  await pressButton(t('player.play'));
  await pressButton(t('player.expand', { title: LONG_TITLE }));
  await skipToEnd(page);
  await page.getByRole('dialog', { name: t('player.classComplete') }).waitFor();
  await captureScreen('long-text-player-complete');
});

test('class and coach', async ({ page, t, openTab, captureScreen }) => {
  await openTab('Explore');
  await locateClassTiles(page).first().waitFor();
  await captureScreen('long-text-explore');
  await locateClassTiles(page).first().click();
  await page.getByText(t('explore.detail.chapters')).waitFor();
  await captureScreen('long-text-class');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await page.getByRole('button', { name: LONG_TITLE }).first().waitFor();
  await captureScreen('long-text-coach');
});

test('program', async ({ page, t, openTab, captureScreen }) => {
  await openTab('Explore');
  await page
    .getByRole('button', { name: t('programs.weekCount', { count: 4 }) })
    .first()
    .click();
  await page.getByRole('button', { name: t('programs.add') }).waitFor();
  await captureScreen('long-text-program');
});

test('nutrition', async ({ page, t, openTab, captureScreen }) => {
  await openTab('Nutrition');
  await page.getByText(t('nutrition.recipes.tonight')).waitFor();
  await captureScreen('long-text-recipes');
  await page.getByRole('tab', { name: t('nutrition.sections.tips') }).click();
  await page.getByRole('button', { name: LONG_TITLE }).first().waitFor();
  await captureScreen('long-text-tips');
  await page.getByRole('tab', { name: t('nutrition.sections.mealPlans') }).click();
  await captureScreen('long-text-meal-plan');
  await page.getByRole('button', { name: LONG_TITLE }).first().click();
  await page.getByRole('button', { name: t('shopping.addRecipe') }).waitFor();
  await captureScreen('long-text-recipe');
});

test('profile', async ({ page, t, openTab, captureScreen }) => {
  await openTab('Profile');
  await captureScreen('long-text-profile');
  await page.getByRole('button', { name: t('history.title') }).click();
  await page.getByRole('tab', { name: t('history.tabs.classes') }).click();
  await page.getByRole('button', { name: LONG_TITLE }).first().waitFor();
  await captureScreen('long-text-history');
});
