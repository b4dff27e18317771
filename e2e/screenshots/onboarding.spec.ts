import { createAccount, createEmailAddress, openApp } from '@/e2e/support/accounts';
import { failRequests, stallRequests } from '@/e2e/support/network';
import { expect, test } from '@/e2e/support/screenshot-fixtures';

test('sign-in', async ({ page, t, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: t('auth.sendLink') });
  await page.goto('/');
  await sendButton.waitFor();
  await captureScreen('onboarding-welcome');

  await sendButton.click();
  await page.getByText(t('auth.disclaimerRequired')).waitFor();
  await captureScreen('onboarding-welcome-invalid');

  await page.getByRole('checkbox').click();
  await page.getByRole('textbox').fill(createEmailAddress());
  await sendButton.click();
  await page.getByText(t('auth.checkEmail')).waitFor();
  await captureScreen('onboarding-check-email');

  await page.goto('/sign-in?token=expired');
  await page.getByText(t('auth.linkFailed')).waitFor();
  await captureScreen('onboarding-link-expired');
});

test('first synchronization', async ({ page, t, captureScreen }) => {
  await stallRequests(page, '/sync');
  await openApp(page, await createAccount());
  await page.getByText(t('auth.loadingAccount')).waitFor();
  await captureScreen('onboarding-account-loading');
  await page.getByText(t('common.timeout')).waitFor();
  await captureScreen('onboarding-account-error');
});

test('questionnaire', async ({ page, t, signIn, captureScreen }) => {
  const continueButton = page.getByRole('button', { name: t('questionnaire.continue') });
  await signIn({ scenario: null });
  for (const step of ['goal', 'level', 'disciplines', 'place']) {
    await page
      .getByRole(step === 'disciplines' ? 'checkbox' : 'radio')
      .nth(1)
      .click();
    await captureScreen(`questionnaire-${step}`);
    await continueButton.click();
  }
  for (const index of [0, 2, 4, 5]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen('questionnaire-schedule');

  await failRequests(page, '/plans');
  await page.getByRole('button', { name: t('questionnaire.generate') }).click();
  await expect(page.getByText(t('common.unreachable'))).toBeVisible();
  await captureScreen('questionnaire-error');
});
