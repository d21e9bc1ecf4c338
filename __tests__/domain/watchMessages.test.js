import {
  createDisconnectAlertConfig,
  createVibrateMessage,
} from '../../src/domain/watchMessages';
import { createState } from '../../test/domain/builders';

describe('createVibrateMessage', () => {
  const alert = {
    segments: [0, 200],
    soundId: null,
    isSuppressible: true,
    bypassesDnd: false,
  };
  const defaultMessage = {
    type: 'vibrate',
    segments: [0, 200],
    wakeScreen: false,
    respectSleepMode: true,
  };

  it.each([
    ['omits the optional fields by default', {}, {}, {}],
    [
      'omits the volume when it follows the alarm',
      { soundId: 'bell' },
      {},
      { soundId: 'bell' },
    ],
    [
      'sends a custom volume',
      { soundId: 'bell' },
      { volumeMode: 'custom', volume: 35 },
      { soundId: 'bell', volume: 35 },
    ],
    ['omits the volume without a sound', {}, { volumeMode: 'custom' }, {}],
    [
      'sends the screen timeout',
      {},
      { wakeWatchScreen: true, watchScreenTimeoutSec: 20 },
      { wakeScreen: true, screenTimeoutSec: 20 },
    ],
    [
      'omits the timeout of a screen that stays off',
      {},
      { watchScreenTimeoutSec: 20 },
      {},
    ],
    [
      'ignores sleep mode with respectDnd off',
      {},
      { respectDnd: false },
      { respectSleepMode: false },
    ],
    [
      'ignores sleep mode for a test',
      { isSuppressible: false },
      {},
      { respectSleepMode: false },
    ],
    [
      'ignores sleep mode for a priority sender',
      { bypassesDnd: true },
      {},
      { respectSleepMode: false },
    ],
  ])('%s', (_, alertFields, settings, expectedFields) => {
    const state = createState({ settings });

    expect(
      createVibrateMessage({ ...alert, ...alertFields }, state.settings),
    ).toEqual({ ...defaultMessage, ...expectedFields });
  });
});

describe('createDisconnectAlertConfig', () => {
  const now = Date.parse('2025-01-15T12:00Z');

  it('sends the segments of the disconnect pattern', () => {
    const state = createState({ settings: { disconnectAlert: true } });

    expect(createDisconnectAlertConfig(state, now)).toEqual({
      enabled: true,
      segments: [0, 1200],
      respectSleepMode: true,
      suppressedIntervals: [],
    });
  });

  it.each([
    [now + 900000, now + 900000],
    [null, Number.MAX_SAFE_INTEGER],
  ])('suppresses a mute until %s up to %i', (until, end) => {
    const state = createState({ mute: { muted: true, until } });

    expect(createDisconnectAlertConfig(state, now).suppressedIntervals).toEqual(
      [{ start: 0, end }],
    );
  });

  it('covers the quiet hours of the next week', () => {
    const state = createState({
      settings: { quietStart: '22:00', quietEnd: '07:00' },
    });

    const { suppressedIntervals } = createDisconnectAlertConfig(state, now);

    expect(suppressedIntervals.at(-1).end).toBe(
      Date.parse('2025-01-23T07:00Z'),
    );
  });
});
