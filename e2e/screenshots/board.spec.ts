import { goOffline } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';
import { addDaysToKey, getToday } from '@/lib/dates/date-key';

test('training day', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ scenario: 'weekFour' });
  const optionsButton = page.getByRole('button', { name: t('plan.options', { title: '' }) });
  await optionsButton.waitFor();
  await captureScreen('board');

  await optionsButton.click();
  await page.getByRole('button', { name: t('plan.actions.markDone') }).click();
  await page.getByText(t('plan.markDoneTitle')).waitFor();
  await captureScreen('board-confirmation');
  await page.getByRole('button', { name: t('plan.actions.markDone') }).click();
  await captureScreen('board-done');

  await page.getByRole('button', { name: '+250 ml' }).click({ clickCount: 5 });
  await page.getByRole('radio', { name: t('wellbeing.moods.good'), exact: true }).click();
  await page.getByRole('button', { name: t('wellbeing.addNote') }).click();
  await page.getByRole('textbox').fill('Slept well and enjoyed the class.');
  await captureScreen('board-mood-note');
  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
  await captureScreen('board-wellbeing');

  await page.getByRole('button', { name: /2[,.]?000/ }).click();
  await page.getByRole('textbox').fill('100');
  await page.getByRole('button', { name: t('common.save') }).click();
  await captureScreen('board-water-goal');
});

test('rest day, offline', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ scenario: 'weekFour', today: addDaysToKey(getToday(), 1) });
  await page.getByText(t('plan.restDay')).waitFor();
  await captureScreen('board-rest-day');
  await goOffline(page);
  await page.getByText(t('sync.offline')).waitFor();
  await captureScreen('board-offline');
});

test('no plan', async ({ page, t, signIn, captureScreen }) => {
  await signIn({ scenario: null, entitlementStatus: 'none' });
  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen('board-no-plan');
});

test('completed plan', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: 'weekFour', today: addDaysToKey(getToday(), -40) });
  await page.getByText(t('plan.newPlan.completed.title')).waitFor();
  await captureScreen('board-plan-completed');
  await openTab('Plan');
  await captureScreen('plan-completed');
});
