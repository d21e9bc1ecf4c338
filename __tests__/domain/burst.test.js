import { isBurst } from '../../src/domain/burst';

const alert = { packageName: 'chat', source: 'notification', patternId: 'tap' };

it.each([
  ['the same app and pattern', true, {}],
  ['another pattern', false, { patternId: 'long' }],
  ['another app', false, { packageName: 'mail' }],
])('after %s is %s', (_, expected, fields) => {
  const recentAlerts = [{ ...alert, ...fields }];

  expect(isBurst(alert, { waitingAlerts: [], recentAlerts })).toBe(expected);
});

it.each([
  [9, false],
  [10, true],
])('behind %i waiting alerts of another app is %s', (count, expected) => {
  const waitingAlerts = Array(count).fill({ ...alert, packageName: 'mail' });

  expect(isBurst(alert, { waitingAlerts, recentAlerts: [] })).toBe(expected);
});
