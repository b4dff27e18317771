import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { locateClassTiles } from '@/e2e/support/catalogue';
import { goOffline } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';
import {
  expectPlaybackToAdvance,
  seekToFraction,
  skipToEnd,
  VIDEO_URL_PATTERN,
} from '@/e2e/support/video';

function playTodaysClass(page: Page, t: TFunction) {
  const name = t('plan.play', { title: '' });
  return page.getByRole('button', { name }).first().click();
}

test('class', async ({ page, t, viewport, signIn, pressButton, captureScreen }) => {
  await signIn({ scenario: 'weekFour' });
  await playTodaysClass(page, t);
  if (viewport!.width > viewport!.height) await pressButton(t('player.exitFullScreen'));
  await expectPlaybackToAdvance(page);
  await seekToFraction(page, 0.42);
  await expectPlaybackToAdvance(page);
  await captureScreen('player');
  await seekToFraction(page, 0.93);
  await captureScreen('player-almost-finished');
  await pressButton(t('player.minimize'));
  await captureScreen('player-mini');

  await page.getByRole('button', { name: t('player.expand', { title: '' }) }).click();
  await skipToEnd(page);
  await page.getByRole('radio', { name: t('wellbeing.moods.great'), exact: true }).click();
  await captureScreen('player-complete');
});

test('full screen', async ({ page, t, viewport, signIn, pressButton, captureScreen }) => {
  const [shortSide, longSide] = [viewport!.width, viewport!.height].sort((a, b) => a - b);
  await page.setViewportSize({ width: shortSide!, height: longSide! });
  await signIn();
  await playTodaysClass(page, t);
  await expectPlaybackToAdvance(page);
  await seekToFraction(page, 0.42);
  await pressButton(t('player.pause'));
  await pressButton(t('player.enterFullScreen'));
  await captureScreen('player-full-screen-portrait');

  await page.setViewportSize({ width: longSide!, height: shortSide! });
  const session = await page.context().newCDPSession(page);
  const notchWidth = shortSide === 390 ? 47 : 0;
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, left: notchWidth, right: notchWidth, bottom: 21 },
  });
  await captureScreen('player-landscape');
  await pressButton(t('player.chapters'));
  await captureScreen('player-landscape-chapters');
  await pressButton(t('common.close'));
  await pressButton(t('player.exitFullScreen'));
  await captureScreen('player-landscape-inline');
  await pressButton(t('player.play'));
  await pressButton(t('player.enterFullScreen'));
  await page.getByRole('button', { name: t('player.showControls') }).waitFor();
  await captureScreen('player-landscape-controls-hidden');
});

test('loading and failures', async ({ page, t, signIn, captureScreen }) => {
  await signIn();
  await page.route(VIDEO_URL_PATTERN, async (route) => {
    await captureScreen('player-loading');
    await route.fulfill({ status: 403 });
  });
  await playTodaysClass(page, t);
  await page.getByText(t('player.errorTitle')).waitFor();
  await captureScreen('player-error');

  await goOffline(page);
  await page.getByRole('heading', { name: t('player.offlineTitle') }).waitFor();
  await captureScreen('player-offline');

  await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await page.getByText(t('player.connectTitle')).waitFor();
  await captureScreen('player-connection-required');
  await page.getByRole('button', { name: t('player.minimize') }).click();
  await captureScreen('player-mini-error');
});

test('preview', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ entitlementStatus: 'none' });
  await openTab('Explore');
  await locateClassTiles(page).first().click();
  await page.getByRole('button', { name: t('explore.detail.preview') }).click();
  await expectPlaybackToAdvance(page);
  await captureScreen('player-preview');
  await skipToEnd(page);
  await page.getByText(t('player.previewEndTitle')).waitFor();
  await captureScreen('player-preview-ended');
});
