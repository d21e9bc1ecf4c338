import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  getSwitch,
  pressButton,
  pressRadio,
  pressSwitch,
  queryButton,
  renderScreen,
  runAndSettle,
} from '../../test/renderApp';
import { getPresetSegments } from '../../test/testData';

function openChime(chime) {
  return renderScreen('Customize', 'Chime', {
    premium: true,
    startTime: Date.parse('2027-01-11T12:01'),
    chime,
  });
}

it('shows the next chime once it is switched on', async () => {
  await openChime({ enabled: false });

  await pressSwitch('Chime');

  expect(getSwitch('Chime')).toHaveTextContent(/next at 13:00/);
});

it('shows no next chime once it is switched off', async () => {
  await openChime({ enabled: true });

  await pressSwitch('Chime');

  expect(screen.queryByText('Next chime')).toBeNull();
});

it.each([
  ['30 min', '12:30'],
  ['15 min', '12:15'],
  ['10 min', '12:10'],
  ['5 min', '12:05'],
])('moves the next chime for %s to %s', async (intervalName, expectedTime) => {
  await openChime({ enabled: true });

  await pressRadio(intervalName);

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

it('plays the chosen pattern', async () => {
  const { adapters } = await openChime({ enabled: true, intervalMin: 5 });
  await pressButton('Vibration');
  await pressRadio('Rising');

  await advanceClock(adapters, 5 * 60000);

  expect(adapters.vibrator.vibrations).toContainEqual({
    time: Date.parse('2027-01-11T12:05'),
    segments: getPresetSegments('rising'),
  });
});

it('can ignore quiet hours', async () => {
  await openChime({ obeyQuiet: true });

  await pressSwitch('Pause in quiet hours');

  expect(getSwitch('Pause in quiet hours')).not.toBeChecked();
});

describe('without exact alarms', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await openChime({ enabled: true }));
    adapters.powerSettings.status.canScheduleExactAlarms = false;
    await runAndSettle(adapters.appLifecycle.resumeApp);
  });

  it('opens the system setting from its prompt', async () => {
    await pressButton('Allow');

    expect(adapters.systemUi.openedScreens).toMatchObject([
      { name: 'exactAlarms' },
    ]);
  });

  it('removes the prompt once they are allowed', async () => {
    await runAndSettle(() =>
      adapters.powerSettings.setExactAlarmsAllowed(true),
    );

    expect(queryButton('Allow')).toBeNull();
  });
});
