import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from '@/e2e/support/fixtures';

type Fixtures = {
  /** Saves screenshots/<variant>/<name>.png, and fails on serious accessibility violations. */
  captureScreen: (name: string, target?: Page) => Promise<void>;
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

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule concerns keyboard scrolling in a browser, which a phone's scroll view does not need.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 240)}`),
    );
}

export const test = base.extend<Fixtures>({
  captureScreen: async ({ page, context, viewport }, provide, testInfo) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: getSafeAreaInsets(viewport!.width),
    });
    const variant = testInfo.project.name.replace('screenshots-', '');
    await provide(async (name, target = page) => {
      await target.waitForFunction(areVisibleImagesLoaded);
      expect.soft(await listSeriousViolations(target), name).toEqual([]);
      await target.screenshot({
        path: `screenshots/${variant}/${name}.png`,
        style: '[data-testid="dev-panel-trigger"] { display: none; }',
      });
    });
  },
});

export { expect };
