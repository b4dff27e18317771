import { failRequests, stallRequests } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';

test('programs', async ({ page, t, signIn, openTab, captureScreen }) => {
  const retryButton = page.getByRole('button', { name: t('common.tryAgain') });
  await signIn({ scenario: 'weekFour' });
  await openTab('Plan');
  await stallRequests(page, '/programs');
  await page.getByRole('button', { name: t('plan.addProgram') }).click();
  await captureScreen('programs-loading');
  await retryButton.waitFor();
  await captureScreen('programs-error');

  await page.unrouteAll();
  await failRequests(page, '/programs/');
  await retryButton.click();
  const programCard = page.getByRole('button', { name: 'Strong at the Gym' });
  await programCard.waitFor();
  await captureScreen('programs');
  await programCard.click();
  await retryButton.waitFor();
  await captureScreen('program-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.back') }).click();
  await programCard.click();
  const addButton = page.getByRole('button', { name: t('programs.add') });
  await addButton.waitFor();
  await captureScreen('program-detail');
  await addButton.click();
  await captureScreen('program-start');
});

test('program without a plan', async ({ page, t, signIn, openTab, captureScreen }) => {
  await signIn({ scenario: null });
  await page.getByRole('button', { name: t('common.close') }).click();
  await openTab('Explore');
  await page.getByRole('button', { name: 'Barre Foundations' }).click();
  await page.getByRole('tab', { name: t('programs.week', { number: 2 }) }).click();
  await captureScreen('program-second-week');
  await page.getByRole('button', { name: t('programs.add') }).click();
  await page.getByText(t('explore.planRequired.title')).waitFor();
  await captureScreen('program-plan-required');
});
