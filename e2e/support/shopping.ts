import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 140;
const SWIPE_STEP = 20;

/** Swipes `row` to the left with a finger, and returns the Delete button that it reveals. */
export async function swipeRowOpen(page: Page, row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= SWIPE_DISTANCE; distance += SWIPE_STEP) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - SWIPE_STEP - distance, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return row.locator('xpath=ancestor::div[.//button][1]//button');
}
