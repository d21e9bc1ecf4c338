import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  getHeading,
  openTab,
  pressButton,
  renderApp,
  renderAppOn,
  runAndSettle,
} from '../../test/renderApp';
import { createTestAdapters } from '../../test/startTestRuntime';

async function openSetupCheck(adapters) {
  await renderAppOn(adapters);
  await openTab('Settings');
  await pressButton('Setup check');
}

async function stopListener({ notificationListener }) {
  notificationListener.canRebind = false;
  await notificationListener.disconnectListener();
}

function restrictBattery({ powerSettings }) {
  powerSettings.status.isBatteryRestricted = true;
}

function denyPosting({ testNotification }) {
  testNotification.isPermissionGranted = false;
}

const revokeAccess = ({ notificationListener }) =>
  notificationListener.revokeAccess();

const denyExactAlarms = ({ powerSettings }) =>
  powerSettings.setExactAlarmsAllowed(false);

describe('status', () => {
  it.each([
    ['Everything is ready', {}],
    [
      '2 things need your attention',
      { isAccessGranted: false, connectionState: 'disconnected' },
    ],
  ])('is summarized in Settings as "%s"', async (expectedText, options) => {
    await renderApp(options);

    await openTab('Settings');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves out exact alarms while no feature needs them', async () => {
    const adapters = await createTestAdapters();
    await denyExactAlarms(adapters);

    await openSetupCheck(adapters);

    expect(screen.queryByText('Alarms and reminders')).toBeNull();
  });

  it('is refreshed on return from the system settings', async () => {
    const adapters = await createTestAdapters();
    await openSetupCheck(adapters);
    restrictBattery(adapters);

    await runAndSettle(adapters.appLifecycle.resumeApp);

    expect(screen.getByText('1 thing needs your attention')).toBeOnTheScreen();
  });
});

describe('Fix', () => {
  it.each([
    ['Notification access', 'notificationAccess', revokeAccess],
    ['Receiving notifications', 'notificationAccess', stopListener],
    ['Alarms and reminders', 'exactAlarms', denyExactAlarms],
    ['Battery', 'battery', restrictBattery],
  ])(
    'for "%s" opens the system screen %s',
    async (checkName, expectedScreen, failCheck) => {
      const adapters = await createTestAdapters({
        premium: true,
        chime: { enabled: true },
      });
      await failCheck(adapters);
      await openSetupCheck(adapters);

      await pressButton(`Fix: ${checkName}`);
      await advanceClock(adapters, 3000);

      expect(adapters.systemUi.openedScreens).toMatchObject([
        { name: expectedScreen },
      ]);
    },
  );

  it.each([
    ['Connection', 'disconnected'],
    ['Watch part', 'companionAppMissing'],
  ])('for "%s" opens the watch setup', async (checkName, connectionState) => {
    await openSetupCheck(await createTestAdapters({ connectionState }));

    await pressButton(`Fix: ${checkName}`);

    expect(getHeading('Set up your watch')).toBeOnTheScreen();
  });

  it('reconnects the listener when Android allows it', async () => {
    const adapters = await createTestAdapters();
    await openSetupCheck(adapters);
    await runAndSettle(adapters.notificationListener.disconnectListener);

    await pressButton('Fix: Receiving notifications');

    expect(screen.getByText('Everything is ready')).toBeOnTheScreen();
  });
});

describe('test notification', () => {
  it.each([
    ['Played on your phone', {}],
    ['Played on your watch', { connectionState: 'connected' }],
    ['Suppressed · Muted', { mute: { muted: true } }],
  ])('reports "%s"', async (expectedText, options) => {
    await openSetupCheck(await createTestAdapters(options));

    await pressButton('Send a test notification');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a watch that does not reply', async () => {
    const adapters = await createTestAdapters({ connectionState: 'connected' });
    await openSetupCheck(adapters);
    adapters.watchLink.replyDelayMs = 8000;

    await pressButton('Send a test notification');
    await advanceClock(adapters, 5000);

    expect(
      screen.getByText('Played on your phone · Watch didn’t answer'),
    ).toBeOnTheScreen();
  });

  describe.each([
    ['Thrum did not receive it', 'notificationAccess', stopListener],
    [
      'Thrum may not post notifications',
      'appNotificationSettings',
      denyPosting,
    ],
  ])('that fails with "%s"', (expectedText, expectedScreen, causeFailure) => {
    let adapters;

    beforeEach(async () => {
      adapters = await createTestAdapters();
      await causeFailure(adapters);
      await openSetupCheck(adapters);
      await pressButton('Send a test notification');
      await advanceClock(adapters, 5000);
    });

    it('says so', () => {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it(`links to the system screen ${expectedScreen}`, async () => {
      await pressButton('Open Android settings');

      expect(adapters.systemUi.openedScreens.at(-1).name).toBe(expectedScreen);
    });
  });
});

it.each([
  ['I feel two vibrations', /turn off sound and vibration there/],
  ['My pattern is cut short', /set the delay to 2 seconds/],
  ['The vibration is too weak', /make the vibration motor stronger/],
  ['It vibrates before I see anything', /take a moment longer to show it/],
  ['Calls don’t always vibrate', /Calls are experimental/],
  ['I can’t turn on notification access', /Allow restricted settings/],
])('answers the help entry "%s"', async (question, expectedAnswer) => {
  await openSetupCheck(await createTestAdapters());

  await pressButton(question);

  expect(screen.getByText(expectedAnswer)).toBeOnTheScreen();
});
