const baseConfig = require('./playwright.config');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const DISPLAY_SETTINGS = [
  { language: 'en', appearance: 'dark' },
  { language: 'en', appearance: 'light' },
  { language: 'de', appearance: 'dark' },
];

module.exports = {
  ...baseConfig,
  testMatch: 'captureScreenshots.js',
  fullyParallel: true,
  projects: VIEWPORTS.flatMap(viewport =>
    DISPLAY_SETTINGS.map(settings => ({
      name: `${viewport.width}-${settings.language}-${settings.appearance}`,
      metadata: settings,
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ),
};
