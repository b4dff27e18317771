import type { Locator, Page } from '@playwright/test';

const SWIPE_START_INSET = 20;
const SWIPE_DISTANCE = 140;

type Point = [x: number, y: number];

export async function dispatchTouchDrag(page: Page, from: Point, to: Point) {
  const session = await page.context().newCDPSession(page);
  for (const fraction of [0, 0.1, 0.25, 0.5, 0.75, 1]) {
    const x = from[0] + (to[0] - from[0]) * fraction;
    const y = from[1] + (to[1] - from[1]) * fraction;
    const type = fraction === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Swipes `row` to the left, and returns the Delete button that it reveals. */
export async function swipeRowOpen(page: Page, row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - SWIPE_START_INSET;
  const centerY = y + height / 2;
  await dispatchTouchDrag(page, [startX, centerY], [startX - SWIPE_DISTANCE, centerY]);
  return row.locator('xpath=ancestor::div[.//button][1]//button');
}
