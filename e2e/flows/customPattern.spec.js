const { expect, test } = require('../support/fixtures');
const {
  CHAT_APP,
  buyPremium,
  getButton,
  onboardWithPhone,
  pressButton,
  pressRadio,
} = require('./steps');

// A busy machine lengthens a hold, so only the screen tests check short pulses and exact durations.
const LONG_HOLD_MS = 800;
const PAUSE_MS = 200;

async function holdPad(app, durationMs) {
  await getButton(app, 'Tap pad').click({ delay: durationMs });
  await app.page().waitForTimeout(PAUSE_MS);
}

test('plays a pattern that a new buyer tapped out', async ({
  app,
  simulator,
}) => {
  await onboardWithPhone(app, simulator);
  await buyPremium(app, simulator);
  await pressButton(app, CHAT_APP);
  await pressButton(app, 'New pattern');
  await holdPad(app, LONG_HOLD_MS);
  await holdPad(app, LONG_HOLD_MS);
  await app.getByRole('textbox', { name: 'Name' }).fill('Drumroll');
  await pressButton(app, 'Save');
  await pressRadio(app, 'Drumroll 2 pulses: long, long');
  await expect(simulator.playback, 'The preview has ended').toBeEmpty();

  await simulator.postNotification({ app: CHAT_APP });

  await expect(simulator.playback).toHaveText('Phone · Drumroll');
});
