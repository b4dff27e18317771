import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '@/e2e/support/addresses';
import { expect, test } from '@/e2e/support/fixtures';
import { listAxeViolations } from '@/e2e/support/screen-audit';
import { readVideoSeconds } from '@/e2e/support/video';

const TRANSCODE_TIMEOUT_MS = 60_000;

/** Writes a 15-minute video that is cheap to transcode. */
function createVideo(outputPath: string) {
  const source = ['-f', 'lavfi', '-i', 'testsrc=size=128x72:rate=2:duration=900'];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...source, '-preset', 'ultrafast', outputPath]);
  return outputPath;
}

async function signInAsEditor(page: Page) {
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('Email').fill('editor@example.com');
  await page.getByLabel('Password').fill('publish-every-week');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

/** Opens a new form, fills in the fields that classes and programs share, and returns the title. */
async function startWorkoutForm(page: Page, kind: 'classes' | 'programs') {
  const title = `Studio ${randomUUID().slice(0, 8)}`;
  await signInAsEditor(page);
  await page.goto(`${API_URL}/admin/${kind}/create`);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('Recorded this week.');
  await page.getByLabel('Discipline').selectOption('Dance');
  await page.getByLabel('Level').selectOption('Advanced');
  await page.getByLabel('Place').selectOption('Gym');
  return title;
}

async function chooseLookupOption(page: Page, query: string, optionName: RegExp) {
  await page.getByRole('searchbox').fill(query);
  const options = page.getByRole('listbox').getByRole('option');
  await expect(options.filter({ hasNotText: optionName })).toHaveCount(0);
  await options.first().click();
}

async function saveForm(page: Page) {
  const pageLoad = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Save' }).click();
  await pageLoad;
  await expect(page.getByText(/^Saved “/)).toBeVisible();
}

test('a member streams a class that an editor uploaded', async ({
  page,
  signIn,
  openTab,
  openSecondDevice,
}, testInfo) => {
  const editorPage = await openSecondDevice();
  const title = await startWorkoutForm(editorPage, 'classes');
  await editorPage.getByRole('combobox', { name: 'Coach' }).click();
  await chooseLookupOption(editorPage, 'priya', /Priya/);
  await saveForm(editorPage);
  const videoPath = createVideo(testInfo.outputPath('class.mp4'));
  await editorPage.getByLabel('Upload a video').setInputFiles(videoPath);
  await expect(editorPage.getByText('Ready · 15 min')).toBeVisible({
    timeout: TRANSCODE_TIMEOUT_MS,
  });
  await editorPage.getByRole('radio', { name: 'Published' }).check();
  await saveForm(editorPage);

  await signIn();
  await openTab('Explore');
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: title }).first().tap();
  const segmentResponse = page.waitForResponse(/\/media\/videos\/.*\.ts$/);
  await page.getByRole('button', { name: 'Play class' }).tap();

  expect((await segmentResponse).ok()).toBe(true);
  await expect.poll(() => readVideoSeconds(page)).toBeGreaterThan(1);

  // Keeps the test pattern out of the catalogue that other tests and the screenshots share.
  await editorPage.getByRole('radio', { name: 'Retired' }).check();
  await saveForm(editorPage);
});

test('an editor adds, reorders and removes a program’s sessions on one form', async ({ page }) => {
  await startWorkoutForm(page, 'programs');
  for (const minutes of [20, 30, 45]) {
    await page.getByRole('button', { name: 'Add a session' }).click();
    await chooseLookupOption(page, `yoga ${minutes} min`, new RegExp(`${minutes} min`));
  }
  await page.getByRole('button', { name: 'Move up' }).last().click();
  await page.getByRole('button', { name: 'Remove' }).first().click();
  await saveForm(page);

  await expect(page.getByRole('combobox', { name: 'Class' })).toHaveText([/45 min/, /30 min/]);
});

test('an editor who is signed out while typing keeps the text', async ({ page, context }) => {
  const title = await startWorkoutForm(page, 'programs');
  await context.clearCookies();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('You’ve been signed out');

  await signInAsEditor(await context.newPage());
  await saveForm(page);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('an open lookup has no serious accessibility violations', async ({ page }) => {
  await startWorkoutForm(page, 'programs');

  await page.getByRole('button', { name: 'Add a session' }).click();
  await page.getByRole('option', { name: / min/ }).first().waitFor();

  expect(await listAxeViolations(page)).toEqual([]);
});

test('a lookup without a connection shows an error', async ({ page, context }) => {
  await startWorkoutForm(page, 'programs');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Add a session' }).click();

  await expect(page.getByText(/connection/).first()).toBeVisible();
});
