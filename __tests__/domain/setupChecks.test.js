import { listSetupChecks } from '../../src/domain/setupChecks';
import { createState } from '../../test/domain/builders';
import { chatRule } from '../../test/testData';

function listChecks(slices) {
  const power = { canScheduleExactAlarms: false, isBatteryRestricted: false };
  return listSetupChecks(
    createState({ isListenerConnected: true, power, ...slices }),
  );
}

function createRepeatSlice(fields) {
  return {
    appRules: [
      { ...chatRule, repeatCount: 1, repeatIntervalSec: 60, ...fields },
    ],
  };
}

it.each([
  ['a working phone', {}, []],
  [
    'revoked access',
    { isAccessGranted: false, isListenerConnected: false },
    ['access'],
  ],
  ['a stopped listener', { isListenerConnected: false }, ['listener']],
  [
    'a battery restriction',
    { power: { isBatteryRestricted: true } },
    ['battery'],
  ],
  ['a chime', { chime: { enabled: true } }, ['exactAlarms']],
  ['a repeat after 60 s', createRepeatSlice({}), ['exactAlarms']],
  ['a repeat after 59 s', createRepeatSlice({ repeatIntervalSec: 59 }), []],
  ['a repeat of a disabled rule', createRepeatSlice({ enabled: false }), []],
  ['a repeat count of 0', createRepeatSlice({ repeatCount: 0 }), []],
  ['a connected watch', { watch: { connectionState: 'connected' } }, []],
  [
    'a disconnected watch',
    { watch: { connectionState: 'disconnected' } },
    ['watchConnection'],
  ],
  [
    'a missing companion app',
    { watch: { connectionState: 'companionAppMissing' } },
    ['companionApp'],
  ],
])('lists the failing checks for %s', (_, slices, expectedIds) => {
  const failingChecks = listChecks(slices).filter(check => !check.isPassing);

  expect(failingChecks.map(({ id }) => id)).toEqual(expectedIds);
});

it('omits the checks that no feature or watch needs', () => {
  expect(listChecks({}).map(({ id }) => id)).toEqual([
    'access',
    'listener',
    'battery',
  ]);
});
