import { createAccount } from '@/e2e/support/accounts';
import { test } from '@/e2e/support/screenshot-fixtures';
import { VIDEO_URL_PATTERN } from '@/e2e/support/video';

const SLOW_NETWORK = {
  offline: false,
  latency: 0,
  downloadThroughput: 600_000,
  uploadThroughput: -1,
};

test('downloads', async ({ page, t, signIn, openTab, captureScreen }) => {
  const { email } = await signIn();
  await openTab('Explore');
  await page.getByRole('button', { name: t('downloads.title') }).click();
  await captureScreen('downloads-empty');

  // Of the week's four classes, the first fails, two finish and the last one is slow.
  const session = await page.context().newCDPSession(page);
  let transferCount = 0;
  await page.route(VIDEO_URL_PATTERN, async (route) => {
    if (route.request().method() === 'HEAD') transferCount += 1;
    if (transferCount === 4) await session.send('Network.emulateNetworkConditions', SLOW_NETWORK);
    await (transferCount === 1 ? route.abort() : route.continue());
  });
  await openTab('Plan');
  await page.getByRole('button', { name: t('downloads.week.download') }).click();
  await openTab('Explore');
  await page
    .getByRole('button', { name: t('downloads.deleteClass', { title: '' }) })
    .nth(2)
    .waitFor();
  const activeRow = page.getByRole('button', { name: /\d\d ?% ·/ });
  await activeRow.waitFor();
  await captureScreen('downloads');
  await activeRow.click();
  await captureScreen('downloads-class-detail');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await session.detach();
  await createAccount({ email, entitlementStatus: 'expired', scenario: null });
  await page.reload();
  await openTab('Explore');
  await page.getByRole('button', { name: t('downloads.title') }).click();
  await page.getByText(t('downloads.subscriptionRequired')).waitFor();
  await captureScreen('downloads-expired');
});

test('visitor', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ entitlementStatus: 'none' });
  await openTab('Explore');
  await page.getByRole('button', { name: t('downloads.title') }).click();
  await captureScreen('downloads-locked');
});
