import type { Page } from '@playwright/test';

import { createAccount, openApp } from '@/e2e/support/accounts';
import { locateClassTiles } from '@/e2e/support/catalogue';
import { expect, test } from '@/e2e/support/fixtures';
import { dispatchTouchDrag } from '@/e2e/support/gestures';
import {
  expectPlaybackToAdvance,
  readVideoSeconds,
  seekToFraction,
  skipToEnd,
  VIDEO_URL_PATTERN,
} from '@/e2e/support/video';

async function playTodaysClass(page: Page) {
  await page.getByRole('button', { name: /^Play / }).click();
  await expectPlaybackToAdvance(page);
}

test('acceptance check 7: a minimized class keeps playing on Nutrition', async ({
  page,
  signIn,
  openTab,
}) => {
  await signIn();
  await playTodaysClass(page);
  await seekToFraction(page, 0.4);
  await expect.poll(() => readVideoSeconds(page)).toBeGreaterThan(300);
  const video = await page.locator('video').elementHandle();

  await page.getByRole('button', { name: 'Minimise player' }).click();
  await openTab('Nutrition');

  await expect(page.getByRole('heading', { name: 'Nutrition', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open player/ })).toBeVisible();
  await expectPlaybackToAdvance(page);
  expect(await readVideoSeconds(page)).toBeGreaterThan(300);
  expect(await video!.evaluate((element) => element.isConnected)).toBe(true);
});

test('acceptance check 10: Play opens the Paywall without a subscription', async ({
  page,
  signIn,
  openTab,
}) => {
  await signIn({ entitlementStatus: 'none' });
  await openTab('Explore');
  await locateClassTiles(page).first().click();

  await page.getByRole('button', { name: 'Play class' }).click();

  await expect(page.getByRole('heading', { name: 'Unlock all of Ritma' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a visitor’s preview ends in an offer to join', async ({ page, signIn, openTab }) => {
  await signIn({ entitlementStatus: 'none' });
  await openTab('Explore');
  await locateClassTiles(page).first().click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await expectPlaybackToAdvance(page);

  await skipToEnd(page);

  await expect(page.getByText('Ready for the whole class?')).toBeVisible();
  await page.getByRole('button', { name: 'See memberships' }).click();
  await expect(page.getByRole('heading', { name: 'Unlock all of Ritma' })).toBeVisible();
});

test('dragging seeks and minimizes, and the class continues after a rotation', async ({
  page,
  signIn,
}) => {
  await signIn();
  await playTodaysClass(page);
  const bar = (await page.getByRole('slider').boundingBox())!;
  const barY = bar.y + bar.height / 2;

  await dispatchTouchDrag(page, [bar.x + 5, barY], [bar.x + bar.width / 2, barY]);
  await dispatchTouchDrag(page, [195, 160], [195, 500]);
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('button', { name: /^Open player/ }).click();

  await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
  expect(await page.locator('video').boundingBox()).toMatchObject({ width: 844, height: 390 });
  await expectPlaybackToAdvance(page);
  expect(await readVideoSeconds(page)).toBeGreaterThan(400);
});

test('full screen works by touch in a window that cannot rotate', async ({ page, signIn }) => {
  await signIn();
  await playTodaysClass(page);

  await page.getByRole('button', { name: 'Full screen' }).tap();
  await page.getByRole('button', { name: 'Show controls' }).tap();
  await page.getByRole('button', { name: 'Forward 15 seconds' }).tap();
  await dispatchTouchDrag(page, [195, 160], [195, 500]);

  await expect(page.getByRole('button', { name: /^Open player/ })).toBeVisible();
  await expectPlaybackToAdvance(page);
  expect(await readVideoSeconds(page)).toBeGreaterThan(15);
});

test('a class continues on a second device, where finishing it completes the session', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  const account = await signIn();
  await playTodaysClass(page);
  await seekToFraction(page, 0.5);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect.poll(async () => (await account.getSnapshot()).playbackPositions).toHaveLength(1);

  const tablet = await openSecondDevice();
  await openApp(tablet, await createAccount({ email: account.email, scenario: null }));
  await playTodaysClass(tablet);
  expect(await readVideoSeconds(tablet)).toBeGreaterThan(400);
  await skipToEnd(tablet);

  await expect(tablet.getByRole('heading', { name: 'Lovely work, Hannah' })).toBeVisible();
  await expect
    .poll(async () => (await account.getSnapshot()).plan!.sessions[0]!.status)
    .toBe('done');
});

test('a video that failed to load plays after a retry', async ({ page, signIn }) => {
  await signIn();
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ status: 403 }));
  await page.getByRole('button', { name: /^Play / }).click();
  await expect(page.getByText('We couldn’t play this class')).toBeVisible();

  await page.unroute(VIDEO_URL_PATTERN);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expectPlaybackToAdvance(page);
});
