const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const port = process.env.PORT ?? '5180';
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  // Playwright empties this directory, so concurrent runs each need their own.
  outputDir: `test-results/${port}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 120000,
  expect: { timeout: 10000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npx vite --mode test --strictPort',
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
