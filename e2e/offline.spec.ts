import { createAccount, openApp } from '@/e2e/support/accounts';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, goOnline, stallRequests } from '@/e2e/support/network';

test('an offline edit survives a restart and reaches a second device', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  const account = await signIn();
  await page.getByRole('button', { name: 'Options for' }).click();
  await goOffline(page);
  await page.getByRole('button', { name: 'Not today' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Rest day' })).toBeVisible();

  await goOnline(page);
  await expect.poll(async () => (await account.getSnapshot()).plan.revision).toBe(2);

  const tablet = await openSecondDevice();
  await openApp(tablet, await createAccount({ email: account.email }));
  await expect(tablet.getByRole('radio', { name: 'Skipped' })).toBeVisible();
});

test('the Board opens before the request timeout while the API never answers', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.getByText('Today at 18:30').waitFor();
  await stallRequests(page, '/');
  await page.reload({ waitUntil: 'domcontentloaded' });

  await expect(page.getByText('Today at 18:30')).toBeVisible();
  await expect(page.getByText('We can’t reach Ritma.')).toBeHidden();
});

test('a corrupt device store is explained and reloaded from the server', async ({
  page,
  signIn,
}) => {
  const { session } = await signIn();
  await page.addInitScript(
    (key) => localStorage.setItem(key, '{"state'),
    `ritma.account.${session.userId}.member`,
  );
  await page.reload();

  await expect(page.getByText('We’ve reloaded your data.')).toBeVisible();
  await expect(page.getByText('Today at 18:30')).toBeVisible();
});

test('a full device store is explained, and changes still reach the server', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await page.getByRole('button', { name: '+250 ml' }).tap();

  await expect(page.getByText('This device is out of space.')).toBeVisible();
  await expect
    .poll(async () => (await account.getSnapshot()).hydration)
    .toMatchObject([{ amountMl: 250 }]);
});
