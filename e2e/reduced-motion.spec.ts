import type { Locator } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';
import { stallRequests } from '@/e2e/support/network';

const FRAME_COUNT = 20;

/** Returns true if the element's opacity changes within `FRAME_COUNT` frames. */
function isPulsing(locator: Locator) {
  return locator.evaluate(async (element, frameCount) => {
    const opacities = new Set();
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
      opacities.add(getComputedStyle(element).opacity);
    }
    // One change can be the jump to an animation's final value.
    return opacities.size > 2;
  }, FRAME_COUNT);
}

for (const { reducedMotion, expected } of [
  { reducedMotion: 'no-preference', expected: true },
  { reducedMotion: 'reduce', expected: false },
] as const) {
  test(`with motion set to ${reducedMotion}, a skeleton ${expected ? 'pulses' : 'is static'}`, async ({
    page,
    signIn,
    openTab,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await signIn();
    await stallRequests(page, '/classes');

    await openTab('Explore');

    expect(await isPulsing(page.getByRole('progressbar').last())).toBe(expected);
  });
}
