import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressSwitch,
  renderScreen,
  runAndSettle,
} from '../../test/renderApp';

function openWatchSetup(connectionState) {
  return renderScreen('Settings', 'Set up your watch', { connectionState });
}

it('opens the store on the watch', async () => {
  const { adapters } = await openWatchSetup('companionAppMissing');

  await pressButton('Open Play Store on watch');

  expect(adapters.systemUi.openedScreens).toMatchObject([
    { name: 'watchStore' },
  ]);
});

it.each([
  ['companionAppMissing', 'Continue on your watch.'],
  ['disconnected', /No watch answered/],
])(
  'reports opening the store in state %s as %s',
  async (connectionState, expectedText) => {
    await openWatchSetup(connectionState);

    await pressButton('Open Play Store on watch');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('detects a watch that connects without an event', async () => {
  const { adapters } = await openWatchSetup('notPaired');
  adapters.watchLink.connectionState = 'companionAppMissing';

  await runAndSettle(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Watch part missing')).toBeOnTheScreen();
});

it.each([
  ['connected', 'Your watch works'],
  ['disconnected', 'Your watch didn’t answer'],
])(
  'reports the test of a %s watch as "%s"',
  async (connectionState, expectedText) => {
    await openWatchSetup(connectionState);

    await pressButton('Test vibration');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('is busy until the watch replies', async () => {
  const { adapters } = await openWatchSetup('connected');
  adapters.watchLink.replyDelayMs = 2000;

  await pressButton('Test vibration');

  expect(screen.getByLabelText('Test vibration')).toBeBusy();
});

it('offers a 2 s delay against double vibrations', async () => {
  await openWatchSetup('connected');

  await pressSwitch('Wait 2 s before vibrating');
  await pressButton('Back');

  expect(screen.getByLabelText('Delay')).toHaveAccessibilityValue({
    text: '2 s',
  });
});
