import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Presses the control of the developer tools that is labelled `label`. */
export async function pressDevControl(page: Page, label: string) {
  await page.getByTestId('dev-panel-trigger').click();
  const panel = page.getByRole('dialog', { name: 'Developer tools' });
  await panel.getByText(label, { exact: true }).click();
  await page.getByRole('button', { name: 'Close developer tools' }).click();
}

/** Opens the Paywall from the Membership screen of an account without an entitlement. */
export async function openPaywall(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await page.getByRole('button', { name: t('billing.freeAccount') }).click();
  await page.getByRole('button', { name: t('billing.seeOptions') }).click();
}

/** Replaces the stored logs with a value that no screen can render, and restarts the app. */
export async function corruptStoredData(page: Page, userId: string) {
  await page.addInitScript((key) => {
    const stored = JSON.parse(localStorage.getItem(key)!);
    stored.state.snapshot.workoutLogs = null;
    localStorage.setItem(key, JSON.stringify(stored));
  }, `ritma.account.${userId}.member`);
  await page.reload();
}
