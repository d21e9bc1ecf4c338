const { expect, test: baseTest } = require('@playwright/test');
const { createSimulatorDriver } = require('./createSimulatorDriver');

const test = baseTest.extend({
  /** Opens the preview as a fresh install. A console error or page error fails the test. */
  async page({ page }, provideFixture) {
    const errorMessages = [];
    // A failed module import has no stack.
    page.on('pageerror', error =>
      errorMessages.push(error.stack || error.message),
    );
    page.on('console', message => {
      if (message.type() === 'error') {
        errorMessages.push(message.text());
      }
    });
    await page.goto('/');
    expect(errorMessages).toEqual([]);
    await provideFixture(page);
    expect(errorMessages).toEqual([]);
  },

  /** The app without the simulator, whose text repeats app and pattern names. */
  async app({ page }, provideFixture) {
    await provideFixture(page.locator('main'));
  },

  async simulator({ page }, provideFixture) {
    await provideFixture(createSimulatorDriver(page));
  },
});

module.exports = { expect, test };
