import type { Page } from '@playwright/test';

import { createAccount, openApp } from '@/e2e/support/accounts';
import { locateClassTiles, locateGrid, openSampleClass } from '@/e2e/support/catalogue';
import { failRequests, goOffline, stallRequests } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/screenshot-fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function waitForContent(page: Page) {
  await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
}

test('browsing and filtering', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn();
  await openTab('Explore');
  await locateClassTiles(page).first().waitFor();
  await waitForContent(page);
  await captureScreen('explore');

  await pressButton(page, t('explore.filters.title'));
  const sheet = page.getByRole('dialog');
  const chipNames = [t('classes.disciplines.yoga'), '15–20', t('classes.equipment.mat')];
  for (const name of chipNames) await sheet.getByRole('checkbox', { name, exact: true }).click();
  await captureScreen('explore-filters');
  await page.mouse.wheel(0, 1000);
  await expect(sheet.getByText(t('classes.places.home'))).toBeInViewport();
  await sheet.getByText(t('classes.places.home')).click();
  await captureScreen('explore-filters-end');
  await sheet.getByRole('button', { name: /\d/ }).click();
  await waitForContent(page);
  await captureScreen('explore-results');

  await page.getByRole('searchbox').fill('zzzzqq');
  await page.getByText(t('explore.noResults.message')).waitFor();
  await captureScreen('explore-no-results');
  await pressButton(page, t('explore.filters.clear'));
  await page.getByText(t('explore.allClasses')).waitFor();

  await failRequests(page, '/classes');
  await expect(async () => {
    await locateGrid(page).evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
    await expect(page.getByRole('button', { name: t('common.tryAgain') })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await captureScreen('explore-next-page-error');
});

test('loading, error and offline', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn();
  await stallRequests(page, '/classes');
  await stallRequests(page, '/programs');
  await openTab('Explore');
  await captureScreen('explore-loading');

  await failRequests(page, '/classes');
  await page.getByRole('checkbox', { name: t('classes.disciplines.hiit') }).click();
  await page.getByRole('checkbox', { name: t('explore.allDisciplines') }).click();
  await page.getByText(t('explore.loadError')).waitFor();
  await captureScreen('explore-error');

  await goOffline(page);
  await page.getByText(t('explore.offline.banner')).waitFor();
  await captureScreen('explore-offline-empty');
  await pressButton(page, t('explore.favourites.title'));
  await captureScreen('favourites-empty');
});

test('class and coach', async ({ page, t, signIn, openTab, captureScreen }) => {
  const account = await signIn({ scenario: 'weekFour' });
  await openTab('Explore');
  const { coachName } = await openSampleClass(page, account);
  const chaptersHeading = page.getByText(t('explore.detail.chapters'));
  await chaptersHeading.waitFor();
  await page.getByRole('checkbox', { name: t('explore.detail.favourite') }).check();
  await captureScreen('class-detail');
  await pressButton(page, t('explore.detail.addToPlan'));
  await captureScreen('class-add-to-plan');
  await pressButton(page, t('common.close'));
  await chaptersHeading.evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen('class-chapters');

  await page.getByRole('button', { name: coachName }).click();
  const seeAllButton = page.getByRole('button', { name: t('common.seeAll') });
  await seeAllButton.waitFor();
  await waitForContent(page);
  await captureScreen('coach');
  await seeAllButton.click();
  await locateClassTiles(page).first().waitFor();
  await captureScreen('class-list');
});

test('class as a visitor', async ({ page, t, signIn, openTab, captureScreen }) => {
  const account = await signIn({ entitlementStatus: 'none' });
  await openTab('Explore');
  await failRequests(page, '/classes/');
  const { coachName } = await openSampleClass(page, account);
  await page.getByText(t('common.unreachable')).waitFor();
  await captureScreen('class-error');
  await page.unrouteAll();
  await pressButton(page, t('common.tryAgain'));
  await page.getByText(t('explore.detail.chapters')).waitFor();
  await captureScreen('class-locked');

  await stallRequests(page, '/coaches');
  await page.getByRole('button', { name: coachName }).click();
  await captureScreen('coach-loading');
  await page.getByText(t('explore.coach.loadError')).waitFor();
  await captureScreen('coach-error');
});

test('favourites and Swap class', async ({ page, t, openTab, captureScreen }) => {
  const account = await createAccount();
  for (const classId of [5, 4, 3, 2, 1]) await account.api.put(`/favourites/${classId}`);
  const position = { positionSeconds: 760, updatedAt: new Date().toISOString() };
  await account.api.put('/playback-positions/1', position);
  await openApp(page, account);
  await page.getByRole('button', { name: t('plan.options', { title: '' }) }).click();
  await page.getByRole('button', { name: t('plan.actions.swap') }).click();
  await locateClassTiles(page).first().waitFor();
  await captureScreen('class-picker');
  await goOffline(page);
  await page.getByText(t('explore.picker.offline.banner')).waitFor();
  await captureScreen('class-picker-offline');
  await locateClassTiles(page).nth(1).click();
  await captureScreen('class-picker-confirmation');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await pressButton(page, t('common.close'));

  await openTab('Explore');
  await pressButton(page, t('explore.favourites.title'));
  await captureScreen('favourites-offline');
  await locateClassTiles(page).first().click();
  await page.getByText(t('explore.detail.offline')).waitFor();
  await captureScreen('class-offline');
});

test('downloads while offline', async ({ page, t, signIn, openTab, captureScreen }) => {
  const account = await signIn();
  await openTab('Explore');
  await openSampleClass(page, account);
  await pressButton(page, t('downloads.download'));
  await pressButton(page, t('downloads.favouriteAndDownload'));
  await page.getByText(t('downloads.downloaded'), { exact: true }).waitFor();
  await goOffline(page);
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.clearSearch'));
  await page.getByText(t('explore.offline.banner')).waitFor();
  await captureScreen('explore-offline');
  await pressButton(page, t('explore.favourites.title'));
  await captureScreen('favourites-downloaded');
});
