import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: '0'},
    // Playwright stores the named group in the environment, where it becomes baseURL.
    wait: {stdout: /Passiar preview: (?<playwright_test_base_url>\S+)/},
    timeout: 120_000,
  },
});
