import { applyWatchFallback, createAlert } from '../../src/domain/alert';
import { createState } from '../../test/domain/builders';
import { getPresetSegments } from '../../test/testData';

function createWatchAlert(connectionState, fields) {
  return createAlert(createState({ watch: { connectionState } }), {
    source: 'notification',
    patternId: 'long',
    soundId: 'bell',
    ...fields,
  });
}

it.each([
  ['phone', 'connected', 'phone', null],
  ['watch', 'connected', 'watch', 'bell'],
  ['watch', 'disconnected', 'watch', 'bell'],
  ['phoneWhenDisconnected', 'connected', 'watch', 'bell'],
  ['phoneWhenDisconnected', 'disconnected', 'phone', null],
  ['phoneWhenDisconnected', 'companionAppMissing', 'phone', null],
  ['phoneWhenDisconnected', 'notPaired', 'phone', null],
])(
  'sends target %s, when %s, to the %s with sound %s',
  (target, connectionState, device, soundId) => {
    expect(createWatchAlert(connectionState, { target })).toMatchObject({
      device,
      soundId,
    });
  },
);

it('plays a sound-only alert on the phone as the default preset', () => {
  expect(createWatchAlert('notPaired', { patternId: null })).toMatchObject({
    patternId: 'double',
    segments: getPresetSegments('double'),
  });
});

it.each([
  ['watch', { outcome: 'failed', reason: 'watchUnreachable' }],
  ['phoneWhenDisconnected', { outcome: null, device: 'phone', soundId: null }],
])(
  'falls back from an unreachable watch with target %s to %j',
  (target, expectedFields) => {
    expect(
      applyWatchFallback(createWatchAlert('connected', { target })),
    ).toMatchObject(expectedFields);
  },
);
