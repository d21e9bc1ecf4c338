import { createAlert } from '../../src/domain/alert';
import { createMute } from '../../src/domain/mute';
import { findSuppressionReason } from '../../src/domain/suppression';
import { createState } from '../../test/domain/builders';

const now = Date.parse('2025-01-15T23:30Z');
const REVOKED = { isAccessGranted: false };
const MUTED = { mute: createMute(null, now) };
const QUIET = { settings: { quietStart: '22:00', quietEnd: '07:00' } };

function findReason(slices, alertFields, isDndActive) {
  const state = createState(slices);
  const alert = createAlert(state, { source: 'notification', ...alertFields });
  return findSuppressionReason(alert, state, { now, isDndActive });
}

it.each([
  ['accessRevoked', { ...REVOKED, ...MUTED, ...QUIET }],
  ['muted', { ...MUTED, ...QUIET }],
  ['quietHours', QUIET],
  ['doNotDisturb', {}],
])('reports %s before any later condition', (expectedReason, slices) => {
  expect(findReason(slices, {}, true)).toBe(expectedReason);
});

it.each([
  [
    'a test under every condition',
    { ...REVOKED, ...MUTED, ...QUIET },
    { isSuppressible: false },
    true,
  ],
  ['a chime without access', REVOKED, { source: 'chime' }, false],
  [
    'an alert that ignores quiet hours',
    QUIET,
    { obeysQuietHours: false },
    false,
  ],
  ['a priority sender', {}, { bypassesDnd: true }, true],
  [
    'any sender with respectDnd off',
    { settings: { respectDnd: false } },
    {},
    true,
  ],
])('passes %s', (_, slices, alertFields, isDndActive) => {
  expect(findReason(slices, alertFields, isDndActive)).toBeNull();
});

it.each([
  [899999, 'muted'],
  [900000, null],
])('%i ms into a mute of 15 min reports %s', (elapsedMs, expectedReason) => {
  const mute = createMute(15, now - elapsedMs);

  expect(findReason({ mute }, {}, false)).toBe(expectedReason);
});
