import { goOffline } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';

test('history', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: 'weekFour' });
  await openTab('Profile');
  await page.getByRole('button', { name: t('history.title') }).click();
  await page.getByText(t('history.coaches')).waitFor();
  await captureScreen('history');
  await page.getByRole('button', { name: t('common.seeAll') }).click();
  await page.getByRole('button', { name: / min$/ }).nth(1).scrollIntoViewIfNeeded();
  await captureScreen('history-coaches');
  await page.getByRole('tab', { name: t('history.tabs.classes') }).click();
  await captureScreen('history-classes');
});

test('history offline', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: 'weekFour' });
  await openTab('Profile');
  await goOffline(page);
  await page.getByRole('button', { name: t('history.title') }).click();
  await page.getByRole('button', { name: / min$/ }).last().scrollIntoViewIfNeeded();
  await captureScreen('history-offline');
});

test('new user', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: null, entitlementStatus: 'none' });
  await page.getByRole('button', { name: t('common.close') }).click();
  await openTab('Profile');
  await page.getByRole('button', { name: t('profile.name.edit') }).click();
  await page.getByRole('textbox').clear();
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('profile-new-user');
  await page.getByRole('button', { name: t('history.title') }).click();
  await captureScreen('history-empty');
  await page.getByRole('tab', { name: t('history.tabs.classes') }).click();
  await captureScreen('history-classes-empty');
});
