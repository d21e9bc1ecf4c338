const { expect, test } = require('../support/fixtures');
const { CHAT_APP, getButton, pressButton } = require('./steps');

test.beforeEach(({ simulator }) => simulator.loadSampleData());

test('keeps the pattern of an app whose row is double-tapped', async ({
  app,
}) => {
  await app.getByText(CHAT_APP).dblclick({ position: { x: 10, y: 10 } });

  await pressButton(app, 'Back');

  await expect(getButton(app, CHAT_APP)).toContainText('Double · Marimba');
});

test('keeps open a sheet whose button is double-tapped', async ({ app }) => {
  await getButton(app, 'Mute').dblclick();

  await pressButton(app, '1 hour');

  await expect(app.getByText('Thrum is muted')).toBeVisible();
});
