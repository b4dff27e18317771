import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '@/constants/theme';

const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role="${role}"]:not([data-testid="dev-panel-trigger"])`)
  .concat('input', 'textarea')
  .join();

export async function listAxeViolations(page: Page) {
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

/** Links inside a sentence are exempt, as in WCAG. */
function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter((control) => getComputedStyle(control).display !== 'inline')
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `touch target of ${offsetWidth}×${offsetHeight}: ${ariaLabel ?? textContent}`,
        ),
    sizes.touchTarget,
  );
}

/** Lists text that extends beyond an ancestor which hides its overflow instead of scrolling. */
function listClippedTexts(page: Page) {
  return page.locator('[dir="auto"]').evaluateAll((texts: HTMLElement[]) => {
    // A line box extends about this far beyond its glyphs.
    const TOLERANCE = 2;
    const AXES = [
      { overflow: 'overflowX', start: 'left', end: 'right' },
      { overflow: 'overflowY', start: 'top', end: 'bottom' },
    ] as const;
    function isClipped(text: HTMLElement, { overflow, start, end }: (typeof AXES)[number]) {
      let ancestor = text.parentElement!;
      while (ancestor.parentElement && getComputedStyle(ancestor)[overflow] === 'visible') {
        ancestor = ancestor.parentElement;
      }
      if (getComputedStyle(ancestor)[overflow] !== 'hidden') return false;
      const bounds = ancestor.getBoundingClientRect();
      const glyphs = document.createRange();
      glyphs.selectNodeContents(text);
      // An element can be wider than its glyphs, and glyphs after an ellipsis exceed their element.
      return [text, glyphs]
        .map((source) => source.getBoundingClientRect())
        .every(
          (box) => box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE,
        );
    }
    return texts
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
      .filter((text) => AXES.some((axis) => isClipped(text, axis)))
      .map((text) => `clipped text: ${text.textContent}`);
  });
}

/** Returns the screen's serious accessibility violations, small touch targets and clipped texts. */
export async function auditScreen(page: Page, { allowsClippedText = false }) {
  return [
    ...(await listAxeViolations(page)),
    ...(await listSmallTargets(page)),
    ...(allowsClippedText ? [] : await listClippedTexts(page)),
  ];
}
