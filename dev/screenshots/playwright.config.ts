import {defineConfig} from '@playwright/test';
import testConfig from '../../playwright.config';
import {launchOptions} from '../../test/browser/support/chromium';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: '../../test/browser/support/serveApp.ts',
  timeout: 300_000,
  // The full browser, because the headless shell spaces letters unevenly.
  use: {launchOptions, deviceScaleFactor: 1.5},
});
