import type { Page } from '@playwright/test';

import { createAccount, openApp, type TestAccount } from '@/e2e/support/accounts';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline } from '@/e2e/support/network';
import { corruptStoredData } from '@/e2e/support/profile';

const WELCOME_HEADING = { name: 'Find your rhythm' };

function readBrowserStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function getSyncStatus({ api }: TestAccount) {
  return (await api.get('/sync', { validateStatus: null })).status;
}

for (const provider of ['Apple', 'Google']) {
  test(`the user signs in with ${provider} after cancelling once`, async ({ page, openTab }) => {
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'I understand' }).click();
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await page.getByRole('button', { name: 'member@example.com' }).click();
    await openTab('Profile');
    await expect(page.getByText('Signed in as member@example.com')).toBeVisible();
  });
}

test('the chosen language applies at once and after a restart', async ({
  page,
  signIn,
  openTab,
}) => {
  await signIn();
  await openTab('Profile');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('button', { name: 'Eliminar cuenta' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible();
});

test('a removed device returns to Welcome', async ({ page, signIn, openTab, openSecondDevice }) => {
  const { email } = await signIn();
  const secondSession = await createAccount({ email, scenario: null });
  await openTab('Profile');
  await page.getByRole('button', { name: 'Signed-in devices' }).click();
  await page.getByRole('button', { name: /^Remove/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove device' }).click();
  await expect(page.getByText('You’re signed in on this device only.')).toBeVisible();

  const secondDevice = await openSecondDevice();
  await openApp(secondDevice, secondSession);
  await expect(secondDevice.getByText('You’ve been signed out.')).toBeVisible();
});

test('signing out revokes the token and erases member data', async ({ page, signIn, openTab }) => {
  const account = await signIn();
  await openTab('Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', WELCOME_HEADING)).toBeVisible();
  await expect.poll(() => readBrowserStorage(page)).not.toContain(account.session.userId);
  await expect.poll(() => getSyncStatus(account)).toBe(401);
});

test('signing out offline asks about unsent changes', async ({ page, signIn, openTab }) => {
  await signIn();
  await page.getByRole('button', { name: '+250 ml' }).waitFor();
  await goOffline(page);
  await page.getByRole('button', { name: '+250 ml' }).click();
  await openTab('Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change hasn’t reached your account')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('heading', WELCOME_HEADING)).toBeVisible();
});

test('deletion removes the account from the server and the device', async ({
  page,
  signIn,
  openTab,
}) => {
  const { email, session } = await signIn({ scenario: 'weekFour' });
  await openTab('Profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('This doesn’t cancel your subscription.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  expect(await readBrowserStorage(page)).not.toContain(session.userId);
  const newAccount = await createAccount({ email, scenario: null });
  expect(await newAccount.getSnapshot()).toMatchObject({ plan: null, workoutLogs: [] });
});

test('reloading member data ends a crash loop', async ({
  page,
  signIn,
  openTab,
  consoleErrors,
}) => {
  const { session } = await signIn();
  await openTab('Profile');
  await corruptStoredData(page, session.userId);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Reload my data' }).click();
  await expect(page.getByRole('button', { name: '+250 ml' })).toBeVisible();
  // The dev entry reports crashes to the console.
  consoleErrors.length = 0;
});
