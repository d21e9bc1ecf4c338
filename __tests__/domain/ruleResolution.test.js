import { NO_RULE, resolveAlert } from '../../src/domain/ruleResolution';
import { createNotification, createState } from '../../test/domain/builders';
import { annRule, chatApp, chatRule } from '../../test/testData';

function resolvePost(slices, fields, isDndActive = false) {
  const state = createState({
    watch: { connectionState: 'connected' },
    ...slices,
  });
  return resolveAlert(createNotification(fields), state, { isDndActive });
}

const settings = { globalVibration: true, globalPatternId: 'rising' };
const filteredRule = { ...chatRule, keywords: ['invoice'] };
const blockedRule = { ...chatApp, blocked: true };

it.each([
  [
    'the contact rule first',
    { contactRules: [annRule], appRules: [chatRule], settings },
    'heartbeat',
  ],
  ['the app rule second', { appRules: [chatRule], settings }, 'triple'],
  ['the global rule last', { settings }, 'rising'],
  [
    'the global rule for a disabled app rule',
    { appRules: [{ ...chatRule, enabled: false }], settings },
    'rising',
  ],
  [
    'a contact rule despite keywords',
    { contactRules: [annRule], appRules: [filteredRule] },
    'heartbeat',
  ],
  [
    'a contact rule in a blocked app',
    { contactRules: [annRule], appRules: [blockedRule] },
    'heartbeat',
  ],
])('plays %s', (_, slices, patternId) => {
  expect(resolvePost(slices)).toMatchObject({ patternId, outcome: null });
});

it.each([
  ['without rules', {}],
  ['for a blocked app', { appRules: [blockedRule], settings }],
])('finds no rule %s', (_, slices) => {
  expect(resolvePost(slices).reason).toBe(NO_RULE);
});

it('suppresses a keyword mismatch instead of using the global rule', () => {
  expect(resolvePost({ appRules: [filteredRule], settings })).toMatchObject({
    patternId: 'triple',
    outcome: 'suppressed',
    reason: 'keywordMismatch',
  });
});

it.each([true, false])(
  'bypasses do not disturb only when it is active (%s)',
  isDndActive => {
    const alert = resolvePost({ settings }, { bypassesDnd: true }, isDndActive);

    expect(alert.bypassesDnd).toBe(isDndActive);
  },
);

describe('a silent notification', () => {
  it.each([
    [
      'is suppressed by the global rule',
      { settings },
      [],
      'silentNotification',
    ],
    [
      'plays by the global rule as a chat',
      { settings },
      [{ timestamp: 1, senderName: 'Ann' }],
      null,
    ],
    ['plays by an app rule', { appRules: [chatRule] }, [], null],
  ])('%s', (_, slices, messages, expectedReason) => {
    expect(resolvePost(slices, { isSilent: true, messages }).reason).toBe(
      expectedReason,
    );
  });
});

describe('a contact rule without a pattern or sound', () => {
  const contactRules = [{ ...annRule, patternId: null }];
  const appRules = [{ ...chatRule, soundId: 'bell', target: 'watch' }];

  it('takes the pattern and target of the app rule', () => {
    expect(resolvePost({ contactRules, appRules })).toMatchObject({
      patternId: 'triple',
      target: 'watch',
    });
  });

  it('does not take the sound of the app rule', () => {
    expect(resolvePost({ contactRules, appRules }).soundId).toBeNull();
  });

  it('takes the defaults without an app rule', () => {
    expect(resolvePost({ contactRules })).toMatchObject({
      patternId: 'double',
      target: 'phoneWhenDisconnected',
    });
  });
});

it.each([
  [false, { source: 'notification', soundId: 'ping', isRingRepeated: false }],
  [true, { source: 'call', soundId: 'harp', isRingRepeated: true }],
])(
  'gives a contact with isRingingCall %s the alert %j',
  (isRingingCall, expectedAlert) => {
    const contactRules = [{ ...annRule, soundId: 'ping', callSoundId: 'harp' }];

    expect(resolvePost({ contactRules }, { isRingingCall })).toMatchObject(
      expectedAlert,
    );
  },
);
