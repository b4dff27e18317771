import { expect, test } from '@/e2e/support/fixtures';

test('acceptance check 8: four taps show 1000 of 2000 ml, also after a restart', async ({
  page,
  signIn,
}) => {
  const total = page.getByRole('button', { name: '1,000 of 2,000 ml water' });
  await signIn();
  for (let index = 0; index < 4; index += 1) {
    await page.getByRole('button', { name: '+250 ml' }).tap();
  }
  await expect(total).toBeVisible();

  await page.reload();
  await expect(total).toBeVisible();
});

test('acceptance check 12: a second mood on one day replaces the first', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const listScores = async () => (await account.getSnapshot()).mood.map(({ score }) => score);
  await page.getByRole('radio', { name: 'Low', exact: true }).tap();
  await expect.poll(listScores).toEqual([2]);

  await page.getByRole('radio', { name: 'Great', exact: true }).tap();
  await expect.poll(listScores).toEqual([5]);
});
