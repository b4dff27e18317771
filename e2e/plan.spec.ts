import { createAccount, openApp } from '@/e2e/support/accounts';
import { expect, test } from '@/e2e/support/fixtures';
import { addDaysToKey, getToday } from '@/lib/dates/date-key';
import { listPendingSessions } from '@/lib/plan/sessions';

test('acceptance check 2: a session that was missed yesterday shows as today’s workout', async ({
  page,
}) => {
  // This plan has sessions three days ago, yesterday and today. The first is done.
  const startDate = addDaysToKey(getToday(), -3);
  const account = await createAccount({ today: startDate });
  const { plan, classes } = await account.getSnapshot();
  const [first, missed] = plan.sessions;
  await account.api.post('/workout-logs', {
    id: first.id,
    sessionId: first.id,
    classId: first.classId,
    date: startDate,
    completedAt: `${startDate}T12:00:00Z`,
    secondsWatched: 1800,
  });

  await openApp(page, account);

  const { title } = classes.find(({ id }) => id === missed.classId);
  await expect(page.getByText('Today at 18:30')).toBeVisible();
  await expect(page.getByRole('button', { name: `Play ${title}` })).toBeVisible();
});

test('acceptance check 3: Not today skips the session and shifts the following ones by one slot', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const before = (await account.getSnapshot()).plan.sessions;

  await page.getByRole('button', { name: 'Options for' }).click();
  await page.getByRole('button', { name: 'Not today' }).click();

  await expect(page.getByRole('heading', { name: 'Rest day' })).toBeVisible();
  await expect(async () => {
    const { plan } = await account.getSnapshot();
    expect(plan.sessions[0]).toMatchObject({ scheduledDate: getToday(), status: 'skipped' });
    expect(listPendingSessions(plan).slice(0, -1)).toEqual(
      before.slice(1).map(({ scheduledDate }, index) => ({ ...before[index], scheduledDate })),
    );
  }).toPass();
});

test('acceptance check 4: moving a session outside the plan shows an error and keeps its date', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.getByRole('button', { name: 'Options for' }).click();
  await page.getByRole('button', { name: 'Pick another day in your plan' }).click();
  const calendar = page.getByRole('group', { name: 'Date' });
  const previousMonthButton = calendar.getByRole('button').first();
  await previousMonthButton.click();
  await calendar.getByRole('button', { name: / 15 / }).click();
  await page.getByRole('button', { name: 'Move to' }).click();

  await expect(page.getByText('That day is outside your plan.')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Today at 18:30')).toBeVisible();
});

test('a new schedule reaches the server', async ({ page, signIn, openTab }) => {
  const account = await signIn();
  await openTab('Plan');
  await page.getByRole('button', { name: 'Edit schedule' }).click();
  await page.getByRole('button', { name: 'Preferred time' }).click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await page.getByRole('button', { name: 'Save schedule' }).click();

  await expect.poll(async () => (await account.getSnapshot()).plan.sessions[0].time).toBe('07:00');
});

test('the selected day’s class stays in view on a small phone', async ({
  page,
  signIn,
  openTab,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn();
  await openTab('Plan');

  await page.getByRole('radio', { name: 'Planned' }).nth(1).click();

  await expect(page.getByRole('button', { name: 'Options for' })).toBeInViewport({ ratio: 1 });
});
