import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_URL,
  APP_URL,
  DATABASE_ENVIRONMENT,
  USES_RUNNING_SERVERS,
} from './e2e/support/addresses';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'small-spanish': { viewport: { width: 320, height: 568 }, locale: 'es-ES' },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
} as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'journeys', testMatch: 'e2e/*.spec.ts' },
    { name: 'benchmarks', testMatch: 'benchmarks/*.spec.ts', workers: 1, timeout: 300_000 },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testMatch: 'screenshots/*.spec.ts',
      use: { ...use, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: USES_RUNNING_SERVERS
    ? []
    : [
        {
          command: 'npm run -s db:reset && npm run -s dev:server',
          url: `${API_URL}/health`,
          timeout: 180_000,
          env: {
            ...DATABASE_ENVIRONMENT,
            API_PORT: new URL(API_URL).port,
            API_RELOAD: 'false',
            LOG_LEVEL: 'WARNING',
            SMTP_PORT: '8125',
            APP_URL: `${APP_URL}/`,
          },
        },
        {
          command: `serve dist/preview --single --no-compression --no-request-logging --listen tcp://127.0.0.1:${new URL(APP_URL).port}`,
          url: APP_URL,
          env: { NO_UPDATE_CHECK: '1' },
        },
      ],
});
