import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  createAccount,
  openApp,
  type AccountOptions,
  type TestAccount,
} from '@/e2e/support/accounts';
import { APP_URL } from '@/e2e/support/addresses';
import { i18n } from '@/lib/i18n/i18n';
import type { TabName } from '@/lib/navigation/routes';

const EXPECTED_CONSOLE_ERRORS = [
  // The browser logs every failed request, including those that the app handles.
  /^(Failed to load resource|WebSocket connection)/,
  // react-native-progress passes this native-only prop to an SVG element.
  /non-boolean attribute.*collapsable/s,
  // In a browser, expo-video leaves the promise of play() unhandled when a pause interrupts it.
  /The play\(\) request was interrupted/,
];

type Fixtures = {
  /** Creates an account and opens the app signed in to it. */
  signIn: (options?: AccountOptions) => Promise<TestAccount>;
  /** Returns a page in a separate browser context. */
  openSecondDevice: () => Promise<Page>;
  openTab: (name: TabName) => Promise<void>;
  /** Translates into the project's language. */
  t: TFunction;
  consoleErrors: string[];
};

async function prepareContext(context: BrowserContext, consoleErrors: string[]) {
  // Disconnects Metro's live reload, so that saving a file cannot restart a running test.
  await context.routeWebSocket(
    (url) => url.host === new URL(APP_URL).host,
    () => {},
  );
  function recordError(text: string) {
    if (!EXPECTED_CONSOLE_ERRORS.some((pattern) => pattern.test(text))) consoleErrors.push(text);
  }
  context.on('weberror', (event) => recordError(event.error().stack || event.error().message));
  context.on('console', (message) => message.type() === 'error' && recordError(message.text()));
}

export const test = base.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, provide) => {
      const consoleErrors: string[] = [];
      await prepareContext(context, consoleErrors);
      await provide(consoleErrors);
      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],
  t: async ({ locale }, provide) => provide(i18n.getFixedT(locale!.slice(0, 2))),
  signIn: async ({ page }, provide) =>
    provide(async (options) => {
      const account = await createAccount(options);
      await openApp(page, account);
      return account;
    }),
  openTab: async ({ page, t }, provide) =>
    provide((name) =>
      page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true }).click(),
    ),
  openSecondDevice: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context, consoleErrors);
    await provide(() => context.newPage());
    await context.close();
  },
});

export { expect };
