import { createAccount } from '@/e2e/support/accounts';
import { locateClassTiles } from '@/e2e/support/catalogue';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, goOnline } from '@/e2e/support/network';
import { approveTv, openTv } from '@/e2e/support/tv';
import { expectPlaybackToAdvance, skipToEnd } from '@/e2e/support/video';
import { addDaysToKey, toLocalDate } from '@/lib/dates/date-key';

test('a member’s plan stays consistent over three irregular weeks', async ({
  page,
  context,
  signIn,
  openTab,
  openSecondDevice,
}) => {
  test.slow();
  const account = await signIn();
  const { plan, classes } = await account.getSnapshot();
  const cdpSession = await context.newCDPSession(page);
  const getDate = (dayIndex: number) => addDaysToKey(plan.startDate, dayIndex);
  const getPlayLabel = (sessionIndex: number) =>
    `Play ${classes.find(({ id }) => id === plan.sessions[sessionIndex].classId).title}`;

  async function pressButtons(...names: string[]) {
    for (const name of names) await page.getByRole('button', { name }).click();
  }

  async function restartAppAt(time: Date, timezoneId = '') {
    await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(time);
    await page.reload();
  }

  async function finishSession(sessionIndex: number) {
    await pressButtons(getPlayLabel(sessionIndex));
    await expectPlaybackToAdvance(page);
    await skipToEnd(page);
    await pressButtons('Done');
    await expect(page.getByText('You’re done for today.')).toBeVisible();
  }

  await test.step('the user trains on the first day', () => finishSession(0));

  await test.step('the user misses two training days and continues with the next class', async () => {
    await restartAppAt(toLocalDate(getDate(5)));
    await finishSession(1);
  });

  await test.step('the user flies to Auckland, where it is a day later, and trains offline', async () => {
    await goOffline(page);
    await restartAppAt(new Date(`${getDate(8)}T13:00:00Z`), 'Pacific/Auckland');
    await pressButtons('Options for', 'You trained without the video', 'Mark as done');
    await goOnline(page);
    await expect
      .poll(async () => (await account.getSnapshot()).workoutLogs[0].date)
      .toBe(getDate(9));
  });

  await test.step('at home, the user swaps a class and adds a program', async () => {
    await restartAppAt(toLocalDate(getDate(14)));
    await pressButtons('Options for', 'Swap class');
    await locateClassTiles(page).first().click();
    await pressButtons('Swap to this class');
    await openTab('Plan');
    await pressButtons('Add program', 'Strong at the Gym', 'Add to my plan', 'Add 12 classes');
  });

  await test.step('the user shops for two', async () => {
    await openTab('Board');
    await pressButtons('See menu', 'Create shopping list', 'More people', 'Create my list');
    await expect
      .poll(async () => (await account.getSnapshot()).shoppingItems.length)
      .toBeGreaterThan(0);
  });

  await test.step('the subscription lapses and the user subscribes again', async () => {
    await createAccount({ email: account.email, entitlementStatus: 'expired' });
    await restartAppAt(toLocalDate(getDate(21)));
    await pressButtons('Play ', 'Subscribe for', 'Play ');
    await expectPlaybackToAdvance(page);
  });

  await test.step('the TV shows the same progress', async () => {
    const tv = await openSecondDevice();
    await openTv(tv);
    await approveTv(tv, account);
    await expect(tv.getByText('3 of 44 classes done')).toBeVisible();
  });
});
