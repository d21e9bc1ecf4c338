import { minutesInDay } from 'date-fns/constants';
import { startTestRuntime } from '../../../test/startTestRuntime';

async function startWithTimedMute() {
  const runtime = await startTestRuntime({ premium: true });
  runtime.store.getState().muteAlerts({ durationMin: 15 });
  return runtime;
}

afterEach(() => setTimeZone('UTC'));

it.each([
  [false, true, 'muted'],
  [true, false, 'active'],
])(
  'toggles muted from %s to %s on a tap',
  async (muted, expectedMuted, expectedState) => {
    const { adapters, store } = await startTestRuntime({
      premium: true,
      mute: { muted },
    });

    await adapters.widget.tapWidget();

    expect(store.getState().mute).toEqual({
      muted: expectedMuted,
      until: null,
    });
    expect(adapters.widget.content.state).toBe(expectedState);
  },
);

it('shows when a timed mute ends', async () => {
  const { adapters } = await startWithTimedMute();

  expect(adapters.widget.content).toEqual({
    state: 'muted',
    title: 'Muted',
    subtitle: 'Until 12:15',
  });
});

it('shows that time in a new time zone', async () => {
  const { adapters } = await startWithTimedMute();

  setTimeZone('Europe/Berlin');
  await adapters.clock.setTime(adapters.clock.getTime());

  expect(adapters.widget.content.subtitle).toBe('Until 13:15');
});

it('names the day on which a mute of several days ends', async () => {
  const { adapters, store } = await startTestRuntime({ premium: true });

  store.getState().muteAlerts({ durationMin: 3 * minutesInDay });

  expect(adapters.widget.content.subtitle).toBe('Until Jan 14, 12:00');
});

it('becomes active when a timed mute has ended', async () => {
  const { adapters } = await startWithTimedMute();

  await adapters.clock.advanceTime(15 * 60000);

  expect(adapters.widget.content.state).toBe('active');
});

it.each([true, false])(
  'resolves requestPin to %s as the launcher does',
  async canPin => {
    const { adapters, services } = await startTestRuntime({ premium: true });
    adapters.widget.canPin = canPin;

    expect(await services.widget.requestPin()).toBe(canPin);
  },
);
