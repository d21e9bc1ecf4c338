const { findSeriousViolations } = require('./support/findSeriousViolations');
const { expect, test } = require('./support/fixtures');

test('shows the device, pattern and sound of a playback', async ({
  simulator,
}) => {
  await simulator.loadSampleData();

  await simulator.postNotification({ app: 'Burble Chat' });

  await expect(simulator.playback).toHaveText('Watch · Double · Marimba');
});

test('loads the audio file of a built-in sound', async ({
  page,
  simulator,
}) => {
  await simulator.loadSampleData();
  const audioResponse = page.waitForResponse(
    response => response.request().resourceType() === 'media',
  );

  await simulator.postNotification({ app: 'Burble Chat' });

  expect((await audioResponse).url()).toContain('sound_marimba.wav');
});

test('fires a deadline that the clock is advanced past', async ({
  simulator,
}) => {
  await simulator.loadSampleData();
  await simulator.setClock('09:59');

  await simulator.advanceClock('+15 min');

  await simulator.openPanel();
  await expect(simulator.panel).toContainText('10:00:00 Watch · Tap');
});

test('runs the clock in real time', async ({ simulator }) => {
  await simulator.setClock('23:30');

  await simulator.openPanel();

  await expect(simulator.panel).toContainText(/23:30:(?!00)\d\d/);
});

test('keeps the clock across a reload', async ({ page, simulator }) => {
  await simulator.setClock('23:30');

  await page.reload();

  await expect(page.getByRole('banner')).toContainText('23:30');
});

test('keeps the device state across a reload', async ({ page, simulator }) => {
  await simulator.setSwitch('Airplane mode', true);

  await page.reload();

  await simulator.openPanel();
  await expect(simulator.panel.getByLabel('Airplane mode')).toBeChecked();
});

test('keeps the app data across a reload', async ({ page, simulator }) => {
  const widget = simulator.panel
    .getByRole('region', { name: 'Home screen widget' })
    .getByRole('button');
  await simulator.loadSampleData();
  await simulator.runInPanel(() => widget.click());

  await page.reload();

  await simulator.openPanel();
  await expect(widget).toContainText(/muted/i);
});

test('resets to a fresh install', async ({ app, simulator }) => {
  await simulator.loadSampleData();

  await simulator.resetApp();

  await expect(
    app.getByRole('button', { name: 'Allow notification access' }),
  ).toBeVisible();
});

test('grants notification access through its dialog', async ({
  app,
  simulator,
}) => {
  await app.getByRole('button', { name: 'Allow notification access' }).click();

  await simulator.answerDialog('Allow');

  await simulator.openPanel();
  await expect(simulator.panel.getByLabel('Notification access')).toBeChecked();
});

test('has no serious axe finding in the panel', async ({ page, simulator }) => {
  await simulator.loadSampleData();
  await simulator.postCall({ sender: 'Dad' });

  await simulator.openPanel();

  expect(await findSeriousViolations(page, '.status-bar, .panel')).toEqual([]);
});

test('keeps the app phone-sized beside the panel in a wide viewport', async ({
  app,
  page,
  simulator,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await expect(simulator.panel).toBeVisible();
  await expect(app).toHaveCSS('width', '390px');
});
