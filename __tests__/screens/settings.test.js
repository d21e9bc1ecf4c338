import { fireEvent, screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { THEMES } from '../../src/theme';
import {
  getButton,
  getHeading,
  getSwitch,
  moveSlider,
  pressButton,
  pressRadio,
  pressSwitch,
  queryButton,
  renderAppOn,
  renderTab,
  runAndSettle,
} from '../../test/renderApp';
import { createTestAdapters } from '../../test/startTestRuntime';

function openSettings(options) {
  return renderTab('Settings', options);
}

it.each([
  ['Respect Do Not Disturb', 'respectDnd', false],
  ['Global vibration', 'globalVibration', true],
  ['Turn on watch screen', 'wakeWatchScreen', true],
  ['Disconnect alert', 'disconnectAlert', true],
])('toggles "%s"', async (name, settingName, checked) => {
  const { store } = await openSettings({ premium: true });

  await pressSwitch(name);

  expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  expect(store.getState().settings[settingName]).toBe(checked);
});

it.each([
  ['While the screen is on', 'Short', { screenOnMode: 'short' }],
  ['While the screen is on', 'None', { screenOnMode: 'none' }],
  ['While charging or docked', 'None', { chargingMode: 'none' }],
  ['Sound volume', 'Custom', { volumeMode: 'custom' }],
])('sets "%s" to %s', async (groupLabel, name, expectedSettings) => {
  const { store } = await openSettings();
  const option = within(screen.getByLabelText(groupLabel)).getByRole('radio', {
    name,
  });

  await runAndSettle(() => fireEvent.press(option));

  expect(option).toBeChecked();
  expect(store.getState().settings).toMatchObject(expectedSettings);
});

it.each([
  ['Delay', '7 s', 'delaySec', 7],
  ['Volume', '35%', 'volume', 35],
  ['Screen stays on for', '40 s', 'watchScreenTimeoutSec', 40],
])('slides "%s" to %s', async (label, expectedText, settingName, value) => {
  const { store } = await openSettings({
    premium: true,
    settings: {
      volumeMode: 'custom',
      wakeWatchScreen: true,
      watchScreenTimeoutSec: 15,
    },
  });

  await moveSlider(label, value);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(store.getState().settings[settingName]).toBe(value);
});

it.each([
  ['Global pattern', { globalVibration: true }],
  ['Disconnect pattern', { disconnectAlert: true }],
])('chooses the "%s"', async (rowName, settings) => {
  await openSettings({ premium: true, settings });

  await pressButton(rowName);
  await pressRadio('Urgent');
  await pressButton('Close');

  expect(getButton(rowName)).toHaveTextContent(/Urgent/);
});

describe('quiet hours', () => {
  const settings = { quietStart: '22:00', quietEnd: '07:00' };

  it('starts with 22:00 to 07:00', async () => {
    await openSettings();

    await pressSwitch('Quiet hours');

    expect(getButton('From')).toHaveTextContent(/22:00/);
    expect(getButton('Until')).toHaveTextContent(/07:00/);
  });

  it.each([
    ['From', '23:30', '7 hours 30 minutes each day'],
    ['Until', '23:00', '1 hour each day'],
    ['Until', '22:00', 'Inactive while both times are the same'],
  ])('describes %s %s as "%s"', async (fieldName, pickedTime, expectedText) => {
    const { adapters } = await openSettings({ settings });
    adapters.systemUi.responses.timePicker = pickedTime;

    await pressButton(fieldName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the time when the picker is cancelled', async () => {
    await openSettings({ settings });

    await pressButton('From');

    expect(getButton('From')).toHaveTextContent(/22:00/);
  });

  it('hides the times when switched off', async () => {
    await openSettings({ settings });

    await pressSwitch('Quiet hours');

    expect(queryButton('From')).toBeNull();
  });
});

describe('screen timeout', () => {
  it('says why it is disabled while the watch screen is not turned on', async () => {
    await openSettings({ premium: true });

    expect(getSwitch('Needs “Turn on watch screen”')).toBeDisabled();
  });

  it('starts at 15 s', async () => {
    await openSettings({ premium: true, settings: { wakeWatchScreen: true } });

    await pressSwitch('Custom screen timeout');

    expect(screen.getByText('15 s')).toBeOnTheScreen();
  });
});

describe('language', () => {
  it('applies at once', async () => {
    await openSettings();

    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('Language'), 'valueChange', 'de'),
    );

    expect(getHeading('Einstellungen')).toBeOnTheScreen();
  });

  it('follows the phone by default', async () => {
    const adapters = await createTestAdapters();
    adapters.deviceInfo.languageTags = ['de-AT'];

    await renderAppOn(adapters);

    expect(
      screen.getByRole('tab', { name: 'Einstellungen' }),
    ).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it.each([
    ['Light', 'dark', 'light'],
    ['Dark', 'light', 'dark'],
    ['System', 'light', 'light'],
    ['System', 'dark', 'dark'],
  ])(
    'with %s on a %s phone is %s',
    async (optionName, systemAppearance, expectedTheme) => {
      useColorScheme.mockReturnValue(systemAppearance);
      await openSettings();

      await pressRadio(optionName);

      expect(getHeading('Settings')).toHaveStyle({
        color: THEMES[expectedTheme].paper.colors.text,
      });
    },
  );
});

it.each(['Version 1.0.0', 'Messages are never saved'])(
  'shows "%s" in About',
  async expectedText => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
