import { createAccount } from '@/e2e/support/accounts';
import { failRequests, goOffline, stallRequests } from '@/e2e/support/network';
import { corruptStoredData } from '@/e2e/support/profile';
import { test } from '@/e2e/support/screenshot-fixtures';

test('profile', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: 'weekFour' });
  await openTab('Profile');
  await captureScreen('profile');

  await page.getByRole('button', { name: t('profile.language') }).click();
  await page.getByRole('radio', { name: t('profile.deviceLanguage') }).click({ trial: true });
  await captureScreen('profile-language');
  await page.getByRole('radio', { name: t('profile.deviceLanguage') }).click();

  await goOffline(page);
  await page.getByRole('button', { name: t('profile.name.edit') }).click();
  await page.getByRole('textbox').fill('María del Carmen Fernández de Córdoba y Álvarez');
  await captureScreen('profile-name');
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('profile-offline');

  const signOutButton = page.getByRole('button', { name: t('common.signOut') });
  await signOutButton.scrollIntoViewIfNeeded();
  await captureScreen('profile-settings');
  await signOutButton.click();
  await page.getByText(t('profile.signOut.title')).waitFor();
  await captureScreen('profile-sign-out');
});

test('devices', async ({ page, t, signIn, openTab, captureScreen }) => {
  const { email } = await signIn();
  await createAccount({ email, scenario: null });
  await openTab('Profile');
  const devicesButton = page.getByRole('button', { name: t('profile.devices.title') });

  await stallRequests(page, '/devices');
  await devicesButton.click();
  await captureScreen('devices-loading');
  await page.getByRole('button', { name: t('common.back') }).click();

  await failRequests(page, '/devices');
  await devicesButton.click();
  await page.getByText(t('profile.devices.loadFailed')).waitFor();
  await captureScreen('devices-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await page.getByText(t('profile.devices.hint')).waitFor();
  await captureScreen('devices');
});

test('account deletion', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn();
  await openTab('Profile');
  const deleteButton = page.getByRole('button', { name: t('profile.deletion.title') });
  await deleteButton.click();
  await captureScreen('delete-account');

  await goOffline(page);
  await deleteButton.click();
  await page.getByText(t('profile.deletion.confirmTitle')).waitFor();
  await captureScreen('delete-account-confirmation');
  await page.getByRole('button', { name: t('profile.deletion.confirm') }).click();
  await page.getByRole('alert').getByText(t('common.unreachable')).waitFor();
  await captureScreen('delete-account-offline');
});

test('provider sign-in', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('checkbox').click();
  await captureScreen('welcome-providers');
  await failRequests(page, '/auth');
  await page.getByRole('button', { name: 'Apple' }).click();
  await page.getByText(t('common.unreachable')).waitFor();
  await captureScreen('welcome-provider-error');
});

test('crash', async ({ page, t, signIn, openTab, captureScreen, consoleErrors }) => {
  const { session } = await signIn();
  await openTab('Profile');
  await corruptStoredData(page, session.userId);
  await page.getByText(t('profile.crash.title')).waitFor();
  await captureScreen('crash');
  await page.getByRole('button', { name: t('common.tryAgain') }).click();
  await page.getByText(t('profile.crash.repeatedTitle')).waitFor();
  await captureScreen('crash-repeated');
  // The dev entry reports crashes to the console.
  consoleErrors.length = 0;
});
