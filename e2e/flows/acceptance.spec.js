const { expect, test } = require('../support/fixtures');
const {
  CHAT_APP,
  buyPremium,
  getButton,
  onboardWithPhone,
  onboardWithWatch,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  setChatPattern,
} = require('./steps');

test.describe('a free user', () => {
  test.beforeEach(({ app, simulator }) => onboardWithPhone(app, simulator));

  test('acceptance 3: a 15-minute mute suppresses a notification', async ({
    app,
    simulator,
  }) => {
    // Unlike choosing a pattern, the switch plays no preview.
    await pressButton(app, CHAT_APP);
    await pressSwitch(app, 'Custom vibration');
    await pressButton(app, 'Back');
    await pressButton(app, 'Mute');
    await pressButton(app, '15 minutes');

    await simulator.postNotification({ app: CHAT_APP });

    await openTab(app, 'History');
    await expect(getButton(app, 'Suppressed')).toContainText('Muted');
    expect(await simulator.playback.textContent()).toBe('');
  });

  test('acceptance 4: quiet hours from 22:00 to 07:00 suppress a notification at 23:30', async ({
    app,
    simulator,
  }) => {
    await setChatPattern(app, 'Triple');
    await openTab(app, 'Settings');
    await pressSwitch(app, 'Quiet hours');
    await simulator.setClock('23:30');

    await simulator.postNotification({ app: CHAT_APP });

    await openTab(app, 'History');
    await expect(getButton(app, 'Suppressed')).toContainText('Quiet hours');
  });

  test('acceptance 5: an ongoing download is not logged', async ({
    app,
    simulator,
  }) => {
    await setChatPattern(app, 'Triple');

    await simulator.postDownload({ app: CHAT_APP });
    await simulator.advanceClock('+10 s');

    await openTab(app, 'History');
    await expect(app.getByText('Nothing here yet')).toBeVisible();
  });

  test('acceptance 6: the sound picker is disabled with a note when no watch is paired', async ({
    app,
  }) => {
    await pressButton(app, CHAT_APP);

    await expect(getButton(app, 'Sounds play on a watch')).toBeDisabled();
  });

  test('acceptance 7: the Pattern Editor redirects to Premium', async ({
    app,
  }) => {
    await openTab(app, 'Customize');

    await pressButton(app, 'New pattern');

    await expect(
      app.getByRole('heading', { name: 'Thrum Premium' }),
    ).toBeVisible();
  });

  test('acceptance 12: buying in airplane mode reports no connection and unlocks nothing', async ({
    app,
    simulator,
  }) => {
    await simulator.setSwitch('Airplane mode', true);
    await pressButton(app, 'Upgrade');

    await pressButton(app, 'Buy Premium');

    await expect(app.getByText('No connection, try later')).toBeVisible();
    await pressButton(app, 'Close');
    await expect(getButton(app, 'Upgrade')).toBeVisible();
  });
});

test.describe('a Premium user with a watch', () => {
  test.beforeEach(async ({ app, simulator }) => {
    await onboardWithWatch(app, simulator);
    await buyPremium(app, simulator);
  });

  test('acceptance 8: a corrected pattern string is saved to the pattern picker', async ({
    app,
  }) => {
    const stringField = app.getByRole('textbox', { name: 'Pattern string' });
    await pressButton(app, CHAT_APP);
    await pressButton(app, 'New pattern');
    await stringField.pressSequentially('0,300,x');
    await expect(app.getByText('Use only digits and commas')).toBeVisible();

    await stringField.press('Backspace');
    await stringField.pressSequentially('100,300');
    await pressButton(app, 'Save');

    await expect(
      app.getByRole('radio', { name: 'My pattern 1' }),
    ).toBeVisible();
  });

  test('acceptance 9: the Auto target vibrates the phone while the watch is off', async ({
    app,
    simulator,
  }) => {
    await pressButton(app, CHAT_APP);
    await pressRadio(app, 'Triple');
    await pressRadio(app, 'Auto');
    await simulator.setWatchConnection('Disconnected');

    await simulator.postNotification({ app: CHAT_APP });

    await expect(simulator.playback).toHaveText('Phone · Triple');
  });

  test('acceptance 10: a 40 s sound is rejected', async ({
    app,
    simulator,
  }) => {
    await openTab(app, 'Customize');
    await pressButton(app, 'Sounds');

    await pressButton(app, 'Upload a sound');
    await simulator.answerDialog('Voice memo.m4a');

    await expect(app.getByText('Sound must be 30 s or shorter')).toBeVisible();
  });

  test('acceptance 11: a 15-minute chime vibrates at the quarter hour and is logged', async ({
    app,
    simulator,
  }) => {
    await simulator.setClock('10:13');
    await openTab(app, 'Customize');
    await pressButton(app, 'Chime');
    await pressSwitch(app, /^Chime/);
    await pressRadio(app, '15 min');
    await pressButton(app, 'Back');

    await simulator.advanceClock('+15 min');

    await expect(simulator.playback).toHaveText('Watch · Double');
    await openTab(app, 'History');
    await expect(getButton(app, 'Chime')).toContainText('Played10:15');
  });
});
