import {defineConfig} from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: '../../test/browser/support/serveApp.ts',
  timeout: 300_000,
  use: {deviceScaleFactor: 1.5},
});
