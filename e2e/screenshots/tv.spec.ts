import { createAccount } from '@/e2e/support/accounts';
import { failRequests, stallRequests } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';
import {
  approveTv,
  FULL_HD,
  getPairingCode,
  getTodaysClass,
  HD,
  openPairedTv,
  openTv,
  pressKeys,
  revokeTv,
  savePosition,
  skipToEndByRemote,
  waitForPlayback,
} from '@/e2e/support/tv';
import { addDaysToKey, getToday } from '@/lib/dates/date-key';

/** The TV has one theme, so the light variant captures 1920 × 1080 and the others 1280 × 720. */
function getViewport() {
  return test.info().project.name === 'screenshots-light' ? FULL_HD : HD;
}

// Rows extend beyond the screen, and move with the focus.
test.use({ allowsClippedText: true });

test('pairing and revocation', async ({ page, t, captureScreen }) => {
  const account = await createAccount();
  await failRequests(page, '/tv/pair');
  await openTv(page, getViewport());
  await page.getByText(t('tv.pairing.offline')).waitFor();
  await captureScreen('tv-pairing-offline');

  await page.unrouteAll();
  await getPairingCode(page).waitFor();
  await captureScreen('tv-pairing');

  await failRequests(page, '/sync');
  await approveTv(page, account);
  await captureScreen('tv-account-error');

  await revokeTv(account);
  await page.unrouteAll();
  await page.getByText(t('tv.revoked.title')).waitFor();
  await captureScreen('tv-revoked');
});

test('browsing', async ({ page, t, captureScreen }) => {
  await openPairedTv(page, { scenario: 'weekFour' }, getViewport());
  await page.getByText(t('tv.board.newClasses')).waitFor();
  await captureScreen('tv-board');
  await pressKeys(page, 'Escape');
  await captureScreen('tv-exit');

  await pressKeys(page, 'Escape', 'ArrowUp', 'ArrowRight', 'ArrowDown');
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await pressKeys(page, 'ArrowRight', 'ArrowRight');
  await captureScreen('tv-explore');
  await pressKeys(page, 'Enter');
  await page.getByText(t('explore.detail.chapters')).waitFor();
  await captureScreen('tv-class-detail');

  await stallRequests(page, '/classes');
  await pressKeys(page, 'Escape', 'ArrowLeft', 'ArrowLeft', 'ArrowDown');
  await captureScreen('tv-explore-loading');

  await pressKeys(page, 'ArrowUp', 'ArrowUp', 'ArrowRight', 'ArrowDown', 'ArrowRight');
  await captureScreen('tv-profile');
  await pressKeys(page, 'Enter');
  await captureScreen('tv-sign-out');
});

test('player', async ({ page, t, captureScreen }) => {
  const account = await openPairedTv(page, { scenario: 'weekFour' }, getViewport());
  const { id } = await getTodaysClass(account);
  await savePosition(account, id, 760);
  await pressKeys(page, 'Enter');
  await page.getByRole('timer').waitFor();
  await captureScreen('tv-player-controls-hidden');
  await pressKeys(page, 'Enter');
  await captureScreen('tv-player');
  await pressKeys(page, 'ArrowDown');
  await captureScreen('tv-player-chapters');

  await pressKeys(page, 'Escape', 'ArrowDown');
  await captureScreen('tv-board-continue-watching');

  await pressKeys(page, 'Enter');
  await waitForPlayback(page);
  await skipToEndByRemote(page);
  await page.getByRole('button', { name: t('common.done') }).waitFor();
  await captureScreen('tv-class-complete');
  await pressKeys(page, 'Enter');
  await captureScreen('tv-board-done');
});

test('rest day, offline', async ({ page, context, t, captureScreen }) => {
  await openPairedTv(
    page,
    { scenario: 'weekFour', today: addDaysToKey(getToday(), 1) },
    getViewport(),
  );
  await page.getByText(t('tv.board.newClasses')).waitFor();
  await captureScreen('tv-board-rest-day');

  await context.setOffline(true);
  await page.getByText(t('sync.offline')).waitFor();
  await captureScreen('tv-board-offline');
  await pressKeys(page, 'Enter');
  await page.getByRole('button', { name: t('common.tryAgain') }).waitFor();
  await captureScreen('tv-player-offline');

  await pressKeys(page, 'Escape', 'ArrowUp', 'ArrowRight', 'ArrowDown');
  await page.getByText(t('explore.loadError')).waitFor();
  await pressKeys(page, 'ArrowRight');
  await captureScreen('tv-explore-offline');
});

test('no plan and no subscription', async ({ page, t, captureScreen }) => {
  await openPairedTv(page, { scenario: null, entitlementStatus: 'none' }, getViewport());
  await page.getByText(t('tv.board.newClasses')).waitFor();
  await captureScreen('tv-board-no-plan');

  await pressKeys(page, 'ArrowDown', 'Enter');
  await page.getByText(t('explore.detail.chapters')).waitFor();
  await captureScreen('tv-class-detail-locked');
  await pressKeys(page, 'Enter');
  await page.getByText(t('tv.membership.title')).waitFor();
  await captureScreen('tv-no-subscription');

  await pressKeys(page, 'Escape', 'ArrowRight', 'Enter');
  await waitForPlayback(page);
  await pressKeys(page, 'Enter');
  await captureScreen('tv-preview');
});
