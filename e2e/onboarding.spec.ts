import type { Page } from '@playwright/test';

import { createAccount, createEmailAddress } from '@/e2e/support/accounts';
import { API_URL } from '@/e2e/support/addresses';
import { expect, test } from '@/e2e/support/fixtures';
import { expectPlaybackToAdvance, skipToEnd } from '@/e2e/support/video';
import { addDaysToKey, getToday, listDates } from '@/lib/dates/date-key';
import { createFormatter } from '@/lib/i18n/formatter';

async function requestEmailLink(page: Page) {
  const email = createEmailAddress();
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand' }).tap();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).tap();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  return email;
}

async function openEmailedLink(page: Page, email: string) {
  const findMail = async () =>
    (await (await fetch(`${API_URL}/dev/mailbox`)).json()).find(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();
  await page.goto(/http\S+/.exec((await findMail()).text)[0]);
  await page.getByRole('link', { name: 'Open Ritma' }).click();
}

/** Answers the questionnaire with three training days, one of which is today. */
async function completeQuestionnaire(page: Page) {
  for (const answer of ['Get stronger', 'Beginner', 'Pilates', 'At home']) {
    await page.getByText(answer, { exact: true }).tap();
    await page.getByRole('button', { name: 'Continue' }).tap();
  }
  for (const dayOffset of [0, 2, 4]) {
    const name = createFormatter('en', null).formatDate(
      addDaysToKey(getToday(), dayOffset),
      'weekday',
    );
    await page.getByRole('checkbox', { name }).tap();
  }
  await page.getByRole('button', { name: 'Generate my plan' }).tap();
  await page.getByRole('heading', { name: 'Your 8-week plan is ready' }).waitFor();
}

test('acceptance check 1: three training days give 24 pending sessions within 56 days', async ({
  page,
}) => {
  const email = await requestEmailLink(page);
  await openEmailedLink(page, email);
  await completeQuestionnaire(page);

  const { plan } = await (await createAccount({ email, scenario: null })).getSnapshot();
  const planDates = listDates(getToday(), 56);
  expect(
    plan.sessions.map(({ status, scheduledDate }) => [status, planDates.includes(scheduledDate)]),
  ).toEqual(Array(24).fill(['pending', true]));
});

test('a new user signs in, starts a trial, finishes today’s class and finds it done after a restart', async ({
  page,
}) => {
  await openEmailedLink(page, await requestEmailLink(page));
  await completeQuestionnaire(page);
  await page.getByRole('button', { name: 'Start my 7 days free' }).tap();

  await page.getByRole('button', { name: /^Play / }).tap();
  await expectPlaybackToAdvance(page);
  await skipToEnd(page);
  await page.getByRole('button', { name: 'Done', exact: true }).tap();
  await page.goto('/');

  await expect(page.getByText('You’re done for today.')).toBeVisible();
  await expect(page.getByText('1 of 24 classes done')).toBeVisible();
});

test('the dev mailbox signs in within two taps', async ({ page }) => {
  const email = await requestEmailLink(page);
  await page.getByRole('button', { name: 'Developer tools' }).tap();
  await page.getByRole('button', { name: email }).tap();
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
});

test('a test account signs in within two taps', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Developer tools' }).tap();
  await page.getByRole('button', { name: 'Member in week 4' }).tap();
  await expect(page.getByText('Week 4 of 8')).toBeVisible();
});
