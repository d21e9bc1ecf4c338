import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  APP_NAMES,
  enterText,
  getButton,
  getHeading,
  listAppNames,
  postNotification,
  pressButton,
  renderApp,
  renderAppOn,
  runAndSettle,
} from '../../test/renderApp';
import { createTestAdapters } from '../../test/startTestRuntime';
import {
  chatNotification,
  chatRule,
  mailApp,
  mailRule,
} from '../../test/testData';

describe('app list', () => {
  it('lists configured apps first', async () => {
    await renderApp({ appRules: [mailRule] });

    expect(listAppNames()).toEqual(['Mail', 'Café Finder', 'Chat']);
  });

  it.each([
    ['Triple · Auto', {}],
    ['Triple · Bell', { soundId: 'bell' }],
    ['Bell · Auto', { patternId: null, soundId: 'bell' }],
    ['Off', { enabled: false }],
  ])('summarizes a rule as "%s"', async (expectedText, ruleFields) => {
    await renderApp({
      connectionState: 'connected',
      appRules: [{ ...chatRule, ...ruleFields }],
    });

    expect(within(getButton('Chat')).getByText(expectedText)).toBeOnTheScreen();
  });

  it('describes the waveform of a rule', async () => {
    await renderApp({ appRules: [chatRule] });

    expect(
      within(getButton('Chat')).getByLabelText('3 pulses: short, short, short'),
    ).toBeOnTheScreen();
  });

  it('shows a loading state until the apps arrive', async () => {
    const adapters = await createTestAdapters();
    adapters.installedApps.listMode = 'stalled';

    await renderAppOn(adapters);

    expect(getHeading('Loading your apps')).toBeOnTheScreen();
  });

  it('renders no row again for a history event', async () => {
    const { adapters, store } = await renderApp({ appRules: [chatRule] });
    const listRowProps = () =>
      screen.getAllByText(APP_NAMES).map(text => text.props);
    const previousProps = listRowProps();

    await postNotification(adapters, chatNotification);

    // Each render creates a new props object.
    expect(store.getState().history).toHaveLength(1);
    expect(
      listRowProps().filter(props => !previousProps.includes(props)),
    ).toEqual([]);
  });
});

describe('when the apps fail to load', () => {
  beforeEach(async () => {
    const adapters = await createTestAdapters();
    jest
      .spyOn(adapters.installedApps, 'listLauncherApps')
      .mockRejectedValueOnce(new Error('The package manager died.'));
    await renderAppOn(adapters);
  });

  it('says so', () => {
    expect(getHeading('Your apps didn’t load')).toBeOnTheScreen();
  });

  it('lists them after Try again', async () => {
    await pressButton('Try again');

    expect(getButton('Chat')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(() => renderApp());

  it('ignores case and accents', async () => {
    await enterText('Search apps', 'CAFE');

    expect(listAppNames()).toEqual(['Café Finder']);
  });

  it('says when no app matches', async () => {
    await enterText('Search apps', '.*');

    expect(getHeading('No apps match')).toBeOnTheScreen();
  });

  it.each(['Clear', 'Clear search'])(
    'lists every app again after "%s"',
    async buttonName => {
      await enterText('Search apps', 'podcast');

      await pressButton(buttonName);

      expect(listAppNames()).toEqual(['Café Finder', 'Chat', 'Mail']);
    },
  );
});

describe('header', () => {
  it.each([
    ['notPaired', 'Phone only'],
    ['companionAppMissing', 'Watch part missing'],
    ['disconnected', 'Watch disconnected'],
    ['connected', 'Watch connected'],
  ])(
    'shows the connection state %s as "%s"',
    async (connectionState, expectedText) => {
      await renderApp({ connectionState });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows a banner when access is revoked', async () => {
    const { adapters } = await renderApp();

    await runAndSettle(adapters.notificationListener.revokeAccess);

    expect(screen.getByText('Notification access is off')).toBeOnTheScreen();
  });

  it('opens the access settings from Fix', async () => {
    const { adapters } = await renderApp({ isAccessGranted: false });

    await pressButton('Fix');

    expect(adapters.systemUi.openedScreens).toMatchObject([
      { name: 'notificationAccess' },
    ]);
  });

  it('removes the banner when access is granted', async () => {
    const { adapters } = await renderApp({ isAccessGranted: false });

    await runAndSettle(adapters.notificationListener.grantAccess);

    expect(screen.queryByText('Notification access is off')).toBeNull();
  });
});

describe('global vibration', () => {
  const globalOptions = { premium: true, settings: { globalVibration: true } };

  async function longPressApp(label) {
    fireEvent(getButton(label), 'longPress');
    await runAndSettle();
  }

  it('shows the global pattern on an app without a rule', async () => {
    await renderApp(globalOptions);

    expect(getButton('Mail')).toHaveTextContent(/Double · Global/);
  });

  it('blocks an app on long press', async () => {
    await renderApp(globalOptions);

    await longPressApp('Mail');

    expect(getButton('Mail')).toHaveTextContent(/Blocked/);
  });

  it('unblocks a blocked app on long press', async () => {
    await renderApp({
      ...globalOptions,
      appRules: [{ ...mailApp, blocked: true }],
    });

    await longPressApp('Mail');

    expect(getButton('Mail')).toHaveTextContent(/Double · Global/);
  });

  it('restores the rule of a blocked app on Undo', async () => {
    await renderApp({ ...globalOptions, appRules: [chatRule] });
    await longPressApp('Chat');

    await pressButton('Undo');

    expect(getButton('Chat')).toHaveTextContent(/Triple · Phone/);
  });

  it.each([
    ['the entitlement', { premium: false }],
    ['global vibration', { settings: {} }],
  ])('blocks nothing without %s', async (_, options) => {
    await renderApp({ ...globalOptions, ...options, appRules: [chatRule] });

    await longPressApp('Chat');

    expect(getButton('Chat')).toHaveTextContent(/Triple · Phone/);
  });
});
