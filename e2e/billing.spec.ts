import { expect, test } from '@/e2e/support/fixtures';
import { failRequests } from '@/e2e/support/network';
import { openPaywall, pressDevControl } from '@/e2e/support/profile';

const TRIAL_BUTTON = { name: 'Start my 7 days free' };
const TRIAL_EXPLANATION = /Your first payment is on/;

test('a purchase after a cancelled one returns to the previous screen', async ({
  page,
  t,
  signIn,
}) => {
  const account = await signIn({ entitlementStatus: 'none' });
  await openPaywall(page, t);
  await pressDevControl(page, 'Cancelled purchase');
  await page.getByRole('button', TRIAL_BUTTON).click();
  await expect(page.getByText('You haven’t been charged.')).toBeVisible();

  await pressDevControl(page, 'Working');
  await page.getByRole('radio', { name: 'Six months' }).click();
  await page.getByRole('button', TRIAL_BUTTON).click();
  await expect(page.getByText(TRIAL_EXPLANATION)).toBeVisible();
  const { entitlement } = await account.getSnapshot();
  expect(entitlement).toMatchObject({ status: 'trial', term: 'semiannual' });
});

test('a pending purchase completes when the store approves it', async ({ page, t, signIn }) => {
  await signIn({ entitlementStatus: 'none' });
  await openPaywall(page, t);
  await pressDevControl(page, 'Pending purchase');
  await page.getByRole('button', TRIAL_BUTTON).click();
  await expect(page.getByText('Your purchase is pending.')).toBeVisible();

  await pressDevControl(page, 'Approve the pending purchase');
  await expect(page.getByText(TRIAL_EXPLANATION)).toBeVisible();
});

test('a paid purchase completes once the server can verify it', async ({ page, t, signIn }) => {
  await signIn({ entitlementStatus: 'none' });
  await openPaywall(page, t);
  await failRequests(page, '/billing/purchases');
  await page.getByRole('button', TRIAL_BUTTON).click();
  await expect(page.getByText('no need to buy again')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText(TRIAL_EXPLANATION)).toBeVisible();
});

test('prices load after an outage and a slow retry', async ({ page, t, signIn }) => {
  await signIn({ entitlementStatus: 'none' });
  await pressDevControl(page, 'Outage');
  await openPaywall(page, t);
  await expect(page.getByText('The store isn’t answering')).toBeVisible();

  await pressDevControl(page, 'Slow reply');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('still waiting for the store')).toBeVisible();
  await expect(page.getByRole('radio', { name: /Monthly.*£14\.99/ })).toBeVisible();
});

test('restoring unlocks only what the store account owns', async ({ page, t, signIn }) => {
  const account = await signIn({ entitlementStatus: 'expired' });
  await openPaywall(page, t);
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('no membership to restore')).toBeVisible();

  await pressDevControl(page, 'Has a purchase to restore');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Your membership renews automatically')).toBeVisible();
  expect((await account.getSnapshot()).entitlement.status).toBe('active');
});

test('a member changes the term', async ({ page, signIn, openTab }) => {
  const account = await signIn();
  await openTab('Profile');
  await page.getByRole('button', { name: 'Quarterly membership' }).click();
  await page.getByRole('button', { name: 'Change how often you pay' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Confirm the change' }).click();
  await expect(page.getByText('Your membership renews automatically')).toBeVisible();
  expect((await account.getSnapshot()).entitlement.term).toBe('monthly');
});

test('Profile shows each entitlement status', async ({ page, signIn, openTab }) => {
  await signIn({ entitlementStatus: 'none' });
  await openTab('Profile');
  for (const [status, summary] of [
    ['Trial', 'Free trial · renews'],
    ['Active', 'Active · renews'],
    ['Grace', 'Payment due by'],
    ['Expired', 'Membership ended'],
    ['None', 'Join to unlock'],
  ]) {
    await pressDevControl(page, status);
    await expect(page.getByRole('button', { name: summary })).toBeVisible();
  }
});
