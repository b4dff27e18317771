import { expect, type Page } from '@playwright/test';

export const VIDEO_URL_PATTERN = '**/media/videos/**';

export function readVideoSeconds(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Waits until the media has played one more second than it had at the call. */
export async function expectPlaybackToAdvance(page: Page) {
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  const startSeconds = await readVideoSeconds(page);
  await expect.poll(() => readVideoSeconds(page)).toBeGreaterThan(startSeconds + 1);
}

/** Taps the progress bar at `fraction` of its width. */
export async function seekToFraction(page: Page, fraction: number) {
  const slider = page.getByRole('slider');
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

/** Moves to the media's last second, which the progress bar is too coarse to select. */
export async function skipToEnd(page: Page) {
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.currentTime = video.duration - 1;
  });
}
