import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {environment} from './dev/server/environment';
import {headlessLaunchOptions} from './test/browser/support/chromium';

const port = Number(environment.TEST_PORT || 5174);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  // Playwright's default of half the cores, but at least three: tests often wait for animations.
  workers: Math.max(3, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(environment.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    launchOptions: headlessLaunchOptions,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // A phone of 400, with the development panel beside it.
    viewport: {width: 760, height: 844},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  globalSetup: './test/browser/support/serveApp.ts',
});
