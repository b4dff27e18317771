import type { Page } from '@playwright/test';

import type { TestAccount } from '@/e2e/support/accounts';
import { locateClassTiles, locateGrid, openSampleClass } from '@/e2e/support/catalogue';
import { expect, test } from '@/e2e/support/fixtures';
import type { ClassDetail, ClassPage, ProgramDetail, SessionOrigin } from '@/lib/api/generated';
import { addDaysToKey, getToday } from '@/lib/dates/date-key';

/** Returns the classes of the app's next list request whose query string contains `parameter`. */
async function waitForClasses(page: Page, parameter: string) {
  const response = await page.waitForResponse((candidate) => {
    const { pathname, search } = new URL(candidate.url());
    return pathname === '/classes' && search.includes(parameter);
  });
  return ((await response.json()) as ClassPage).items;
}

async function listSessions(account: TestAccount, origin: SessionOrigin) {
  const { plan } = await account.getSnapshot();
  return plan!.sessions.filter((session) => session.origin === origin);
}

test('acceptance check 5: 15–20 minutes without equipment gives only such classes', async ({
  page,
  signIn,
  openTab,
}) => {
  await signIn();
  await openTab('Explore');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: '15–20' }).check();
  await page.getByRole('checkbox', { name: 'None' }).check();
  const [classes] = await Promise.all([
    waitForClasses(page, 'durationBand'),
    page.getByRole('button', { name: /^Show \d+ classes/ }).click(),
  ]);

  expect(classes.length).toBeGreaterThan(0);
  for (const { durationMin, equipment } of classes) {
    expect(durationMin).toBeGreaterThanOrEqual(15);
    expect(durationMin).toBeLessThanOrEqual(20);
    expect(equipment).toEqual([]);
  }
  const tiles = locateClassTiles(page);
  await expect(tiles.filter({ hasText: classes[0]!.title }).first()).toBeVisible();
  await expect(tiles.filter({ hasNotText: /· (1[5-9]|20) min/ })).toHaveCount(0);
  await tiles.first().click();
  await expect(page.getByText('None', { exact: true })).toBeVisible();
});

test('search tolerates a typo', async ({ page, signIn, openTab }) => {
  await signIn();
  await openTab('Explore');
  await page.getByRole('searchbox').pressSequentially('Yoag');
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await expect(locateClassTiles(page).filter({ hasNotText: 'Yoga ·' })).toHaveCount(0);
  await expect(locateClassTiles(page).first()).toBeVisible();
});

test('mounted tiles stay bounded while the user scrolls through many pages', async ({
  page,
  signIn,
  openTab,
}) => {
  const pageUrls = new Set<string>();
  page.on('response', (response) => {
    if (response.url().includes('cursor=')) pageUrls.add(response.url());
  });
  await signIn();
  await openTab('Explore');
  await locateClassTiles(page).first().waitFor();

  await expect(async () => {
    await locateGrid(page).evaluate((grid) => (grid.scrollTop += grid.clientHeight));
    expect(pageUrls.size).toBeGreaterThanOrEqual(12);
  }).toPass({ intervals: [50] });

  // Counts elements rather than roles, so that recycled tiles count even if they are hidden.
  expect(await locateGrid(page).locator('img').count()).toBeLessThan(70);

  await test.step('pressing the tab again scrolls to the top', async () => {
    await openTab('Explore');
    await expect(page.getByRole('heading', { name: 'Programs' })).toBeInViewport();
  });
});

test('going back from a class keeps the position in the grid', async ({
  page,
  signIn,
  openTab,
}) => {
  const account = await signIn();
  const { data: distantClass } = await account.api.get<ClassDetail>('/classes/80');
  const tile = locateClassTiles(page).getByText(distantClass.title, { exact: true });
  await openTab('Explore');
  await expect(async () => {
    await locateGrid(page).evaluate((grid) => (grid.scrollTop += grid.clientHeight / 2));
    await expect(tile).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await tile.click();
  await page.getByRole('heading', { name: 'Chapters' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(tile).toBeInViewport();
});

test('Swap class replaces today’s class with one from a search', async ({ page, signIn }) => {
  const account = await signIn();
  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('button', { name: 'Swap class' }).click();
  const [[replacement]] = await Promise.all([
    waitForClasses(page, 'q=cycling'),
    page.getByRole('searchbox').fill('cycling'),
  ]);
  await locateClassTiles(page).getByText(replacement!.title, { exact: true }).click();
  await page.getByRole('button', { name: 'Swap to this class' }).click();

  await expect(page.getByRole('button', { name: `Play ${replacement!.title}` })).toBeVisible();
  await expect
    .poll(() => listSessions(account, 'manual'))
    .toMatchObject([{ classId: replacement!.id, scheduledDate: getToday() }]);
});

test('Add to plan stacks a class on today’s after asking', async ({ page, signIn, openTab }) => {
  const account = await signIn();
  await openTab('Explore');
  const classItem = await openSampleClass(page, account);
  await page.getByRole('button', { name: 'Add to plan' }).click();
  await page.getByRole('button', { name: /^Add on/ }).click();
  await page.getByRole('button', { name: 'Keep both' }).click();

  await openTab('Board');
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
  await expect
    .poll(() => listSessions(account, 'manual'))
    .toMatchObject([{ classId: classItem.id, scheduledDate: getToday() }]);
});

test('Add program places its classes in order from the next training day', async ({
  page,
  signIn,
  openTab,
}) => {
  const account = await signIn();
  const { data: program } = await account.api.get<ProgramDetail>('/programs/1');
  await openTab('Plan');
  await page.getByRole('button', { name: 'Add program' }).click();
  await page.getByRole('button', { name: program.title }).click();
  await page.getByRole('button', { name: 'Add to my plan' }).click();
  await page.getByRole('button', { name: `Add ${program.sessionCount} classes` }).click();

  await expect(page.getByRole('button', { name: 'Edit schedule' })).toBeVisible();
  await expect
    .poll(() => listSessions(account, 'program'))
    .toMatchObject(program.sessions.map(({ classId }) => ({ classId })));
  const [firstSession] = await listSessions(account, 'program');
  expect(firstSession!.scheduledDate).toBe(addDaysToKey(getToday(), 2));
});
