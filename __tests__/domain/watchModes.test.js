import {
  adaptAlertToWatch,
  applyWatchModes,
  needsWatchStatus,
} from '../../src/domain/watchModes';

const alert = {
  device: 'watch',
  isSuppressible: true,
  segments: [0, 1200],
  soundId: 'bell',
  outcome: null,
  reason: null,
};

describe('needsWatchStatus', () => {
  it.each([
    ['normal', 'normal', {}, false],
    ['short', 'normal', {}, true],
    ['normal', 'none', {}, true],
    ['none', 'none', { device: 'phone' }, false],
    ['none', 'none', { isSuppressible: false }, false],
  ])(
    'with modes %s and %s for %j is %s',
    (screenOnMode, chargingMode, fields, expected) => {
      expect(
        needsWatchStatus(
          { ...alert, ...fields },
          { screenOnMode, chargingMode },
        ),
      ).toBe(expected);
    },
  );
});

describe('applyWatchModes', () => {
  it.each([
    ['normal', 'normal', { screenOn: true, charging: true }, null, null],
    ['none', 'none', {}, null, null],
    ['none', 'normal', { screenOn: true }, 'watchScreenOn', 'suppressed'],
    ['short', 'normal', { screenOn: true }, 'shortened', null],
    ['short', 'normal', { screenOn: false }, null, null],
    ['normal', 'none', { charging: true }, 'watchCharging', 'suppressed'],
    ['normal', 'none', { docked: true }, 'watchCharging', 'suppressed'],
    [
      'short',
      'none',
      { screenOn: true, charging: true },
      'watchCharging',
      'suppressed',
    ],
  ])(
    'with modes %s and %s for %j gives reason %s',
    (screenOnMode, chargingMode, status, reason, outcome) => {
      expect(
        applyWatchModes(alert, { screenOnMode, chargingMode }, status),
      ).toEqual({ ...alert, outcome, reason });
    },
  );
});

describe('adaptAlertToWatch', () => {
  it('plays a shortened alert as one pulse without sound', () => {
    expect(
      adaptAlertToWatch({ ...alert, reason: 'shortened' }, {}),
    ).toMatchObject({ segments: [0, 150], soundId: null });
  });

  it.each([
    ['custom', 0, null],
    ['custom', 1, 'bell'],
    ['followAlarm', 0, 'bell'],
  ])('with volume %s %i plays sound %s', (volumeMode, volume, soundId) => {
    expect(adaptAlertToWatch(alert, { volumeMode, volume })).toEqual({
      ...alert,
      soundId,
    });
  });
});
