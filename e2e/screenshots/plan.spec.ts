import { test } from '@/e2e/support/screenshot-fixtures';

test('plan', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: 'weekFour' });
  await openTab('Plan');
  await captureScreen('plan');

  await page.getByRole('button', { name: t('plan.options', { title: '' }) }).click();
  await page.getByRole('button', { name: t('plan.actionHints.move') }).click({ trial: true });
  await captureScreen('plan-session-actions');

  await page.getByRole('button', { name: t('plan.actionHints.move') }).click();
  const picker = page.getByRole('group', { name: t('plan.date') });
  await picker.getByRole('button').first().click();
  await picker.getByRole('button').nth(10).click();
  await page.getByRole('button', { name: t('plan.dateSheet.move.confirm', { date: '' }) }).click();
  await captureScreen('plan-move-error');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('plan.editSchedule') }).click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await page.getByRole('switch').click();
  await captureScreen('plan-edit-schedule');
});
