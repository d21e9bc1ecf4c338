const { createInstance } = require('i18next');
const { encodeSlice, getStorageKey } = require('../../src/domain/storedSlices');
const { resources } = require('../../src/locales');
const { START_TIME } = require('./seeds');

const ANIMATION_MS = 400;

/** React Native animates from JavaScript, so the browser has no event for the end. */
function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_MS);
}

function createLocalStorageEntries({ app, device }, displaySettings) {
  const slices = { ...app, settings: { ...app.settings, ...displaySettings } };
  return [
    ...Object.entries(slices).map(([name, value]) => [
      `app:${getStorageKey(name)}`,
      encodeSlice(value),
    ]),
    [
      'simulator:device',
      JSON.stringify({ ...device, clockOffsetMs: START_TIME - Date.now() }),
    ],
  ];
}

/** Reloads the preview with the state's seed and runs its steps. `displaySettings` is `{ language, appearance }`. */
async function openScreenState(
  { app, page, simulator },
  { seed, steps },
  displaySettings,
) {
  const t = await createInstance().init({
    resources,
    lng: displaySettings.language,
  });
  await page.addInitScript(
    entries =>
      entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    createLocalStorageEntries(seed, displaySettings),
  );
  await page.reload();
  await app.getByRole('heading').first().waitFor();
  for (const runStep of steps) {
    await waitForAnimations(page);
    await runStep({ app, page, simulator, t });
  }
  // Removes the hover highlight, which a phone does not have.
  await page.mouse.move(0, 0);
  await waitForAnimations(page);
}

module.exports = { openScreenState, waitForAnimations };
