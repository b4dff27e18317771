import { failRequests, goOffline } from '@/e2e/support/network';
import { openPaywall, pressDevControl } from '@/e2e/support/profile';
import { test } from '@/e2e/support/screenshot-fixtures';

test('paywall purchases', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ entitlementStatus: 'none' });
  await openPaywall(page, t);
  const trial = t('billing.freeTrial.day', { count: 7 });
  const purchaseButton = page.getByRole('button', { name: t('billing.actions.trial', { trial }) });
  await purchaseButton.waitFor();
  await captureScreen('paywall');

  await page.getByRole('button', { name: t('billing.restore') }).click();
  await page.getByText(t('billing.notices.nothingToRestore')).waitFor();
  await captureScreen('paywall-nothing-to-restore');

  await pressDevControl(page, 'Cancelled purchase');
  await purchaseButton.click();
  await page.getByText(t('billing.notices.cancelled')).waitFor();
  await captureScreen('paywall-cancelled');

  await pressDevControl(page, 'Pending purchase');
  await purchaseButton.click();
  await page.getByText(t('billing.notices.pending')).waitFor();
  await captureScreen('paywall-pending');

  await pressDevControl(page, 'Working');
  await failRequests(page, '/billing/purchases');
  await purchaseButton.click();
  await page.getByText(t('billing.notices.unverified')).waitFor();
  await captureScreen('paywall-unverified');
});

test('paywall without offers', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ entitlementStatus: 'none' });
  await pressDevControl(page, 'Outage');
  await openPaywall(page, t);
  await page.getByText(t('billing.outage.title')).waitFor();
  await captureScreen('paywall-outage');

  await goOffline(page);
  await page.getByText(t('billing.offline.message')).waitFor();
  await captureScreen('paywall-offline');

  await pressDevControl(page, 'Slow reply');
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await page.getByText(t('billing.slow')).waitFor();
  await captureScreen('paywall-slow');
});

test('membership', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn();
  await openTab('Profile');
  await page.getByRole('button', { name: t('billing.memberships.quarterly') }).click();
  await captureScreen('membership');

  await page.getByRole('button', { name: t('billing.changeTerm') }).click();
  await page.getByRole('radio', { name: t('billing.terms.semiannual') }).click();
  await captureScreen('paywall-change-term');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await pressDevControl(page, 'Grace');
  await page.getByRole('alert').waitFor();
  await captureScreen('membership-grace');

  await pressDevControl(page, 'Expired');
  await page.getByText(t('billing.explanations.expired')).waitFor();
  await captureScreen('membership-expired');
});
