import type { Page } from '@playwright/test';

import type { TestAccount } from '@/e2e/support/accounts';
import type { ClassDetail } from '@/lib/api/generated';

/** The grid of the focused screen. Inactive screens stay in the document, hidden. */
export function locateGrid(page: Page) {
  return page.getByTestId('paged-grid').filter({ has: page.getByRole('button') });
}

/** Class tiles and rows, whose metadata includes "· 30 min". */
export function locateClassTiles(page: Page) {
  return page.getByTestId('paged-grid').getByRole('button', { name: /· \d+ min/ });
}

/** Searches Explore for a seeded class and opens it. Other tests may publish newer classes. */
export async function openSampleClass(page: Page, account: TestAccount) {
  const { data: classItem } = await account.api.get<ClassDetail>('/classes/1');
  // The class is also in a carousel, which the search removes after its debounce delay.
  const searchResponse = page.waitForResponse(/\/classes\?.*q=\w/);
  await page.getByRole('searchbox').fill(classItem.title);
  await searchResponse;
  await locateClassTiles(page)
    .getByText(new RegExp(`^${classItem.title}`))
    .first()
    .click();
  return classItem;
}
