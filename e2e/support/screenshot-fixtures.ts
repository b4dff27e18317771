import { test as base, expect } from '@/e2e/support/fixtures';
import { auditScreen } from '@/e2e/support/screen-audit';

type Fixtures = {
  /** Saves screenshots/<variant>/<name>.png, and fails on any finding of `auditScreen`. */
  captureScreen: (name: string) => Promise<void>;
  /** Presses the button whose name is exactly `name`. */
  pressButton: (name: string) => Promise<void>;
  /** Set this for content that moves without a scroll view, such as a swiped row. */
  allowsClippedText: boolean;
};

function getSafeAreaInsets(width: number) {
  if (width <= 320) return { top: 20, bottom: 0 };
  return width < 740 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
}

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return image.complete || width === 0 || top > innerHeight || left > innerWidth;
  });
}

export const test = base.extend<Fixtures>({
  allowsClippedText: [false, { option: true }],
  pressButton: async ({ page }, provide) =>
    provide((name) => page.getByRole('button', { name, exact: true }).click()),
  captureScreen: async ({ page, context, viewport, allowsClippedText }, provide, testInfo) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: getSafeAreaInsets(viewport!.width),
    });
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provide(async (name) => {
      await page.waitForFunction(areVisibleImagesLoaded);
      expect.soft(await auditScreen(page, { allowsClippedText }), name).toEqual([]);
      await page.screenshot({
        path: `screenshots/${variant}/${name}.png`,
        style: '[data-testid="dev-panel-trigger"] { display: none; }',
      });
    });
  },
});

export { expect };
