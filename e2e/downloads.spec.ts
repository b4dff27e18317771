import { locateClassTiles } from '@/e2e/support/catalogue';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline } from '@/e2e/support/network';
import { expectPlaybackToAdvance, VIDEO_URL_PATTERN } from '@/e2e/support/video';

test.beforeEach(async ({ page, signIn, openTab }) => {
  await signIn();
  await openTab('Explore');
  await locateClassTiles(page).first().click();
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
});

test('acceptance check 6: a downloaded favourite plays in airplane mode', async ({
  page,
  openTab,
}) => {
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Downloaded/ })).toBeVisible();

  await goOffline(page);
  await page.reload();
  await openTab('Explore');
  await expect(page.getByText(/offline — showing downloads/)).toBeVisible();
  await locateClassTiles(page).click();
  await page.getByRole('button', { name: 'Play class' }).click();

  await expectPlaybackToAdvance(page);
  await expect(page.getByText(/^Chapter 1 of/)).toBeVisible();
});

test('a download that a restart interrupted can be retried', async ({ page, openTab }) => {
  // The size request succeeds, and the GET stays pending.
  await page.route(
    VIDEO_URL_PATTERN,
    (route) => route.request().method() === 'HEAD' && route.continue(),
  );
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByText('Download 0%')).toBeVisible();

  await page.reload();
  await page.unroute(VIDEO_URL_PATTERN);
  await openTab('Explore');
  await page.getByRole('button', { name: 'Downloads' }).click();
  await expect(page.getByText('Download failed')).toBeVisible();
  await page.getByRole('button', { name: /^Retry/ }).click();

  await expect(page.getByRole('heading', { name: 'Ready to play offline' })).toBeVisible();
});
