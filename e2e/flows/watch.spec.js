const { expect, test } = require('../support/fixtures');
const {
  CHAT_APP,
  installOnWatch,
  onboardWithWatch,
  pressButton,
  pressRadio,
} = require('./steps');

test('confirms a newly installed watch with a test vibration', async ({
  app,
  simulator,
}) => {
  await installOnWatch(app, simulator);

  await pressButton(app, 'Test vibration');

  await expect(app.getByRole('alert')).toContainText('Your watch works');
});

test('plays the pattern and sound of a rule on the watch', async ({
  app,
  simulator,
}) => {
  await onboardWithWatch(app, simulator);
  await pressButton(app, CHAT_APP);
  await pressRadio(app, 'Heartbeat');
  await pressButton(app, /^Sound/);
  await pressRadio(app, 'Harp');
  await pressButton(app, 'Close');

  await simulator.postNotification({ app: CHAT_APP });

  await expect(simulator.playback).toHaveText('Watch · Heartbeat · Harp');
});
