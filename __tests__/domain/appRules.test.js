import { applyAppRuleChanges } from '../../src/domain/appRules';
import { createState } from '../../test/domain/builders';
import { chatApp, chatRule, mailRule } from '../../test/testData';

function changeChatRule(rules, changes) {
  const { appRules } = createState({ appRules: rules });
  return applyAppRuleChanges(appRules, chatApp, changes);
}

it.each([
  [
    'choosing a pattern enables the rule',
    {},
    { patternId: 'long' },
    { enabled: true, patternId: 'long' },
  ],
  [
    'choosing a sound enables the rule',
    {},
    { soundId: 'bell' },
    { enabled: true },
  ],
  [
    'a first sound comes with a pattern',
    {},
    { soundId: 'bell' },
    { patternId: 'tap' },
  ],
  [
    'choosing a target leaves the rule off',
    {},
    { target: 'phone' },
    { enabled: false, patternId: null },
  ],
  [
    'enabling unblocks',
    { blocked: true },
    { enabled: true },
    { blocked: false },
  ],
  [
    'enabling keeps an earlier pattern',
    { patternId: 'long' },
    { enabled: true },
    { patternId: 'long' },
  ],
  [
    'enabling keeps a rule sound-only',
    { soundId: 'bell' },
    { enabled: true },
    { patternId: null },
  ],
  [
    'disabling keeps the pattern',
    chatRule,
    { enabled: false },
    { enabled: false, patternId: 'triple' },
  ],
  [
    'blocking disables',
    chatRule,
    { blocked: true },
    { enabled: false, blocked: true },
  ],
  [
    'unblocking does not enable',
    { blocked: true },
    { blocked: false },
    { enabled: false },
  ],
  [
    'a rule with a sound can drop its pattern',
    { ...chatRule, soundId: 'bell' },
    { patternId: null },
    { patternId: null },
  ],
  [
    'a sound-only rule that drops its sound gets a pattern',
    { enabled: true, soundId: 'bell' },
    { soundId: null },
    { patternId: 'tap' },
  ],
  [
    'a change refreshes the label',
    { label: 'Old name' },
    { target: 'phone' },
    { label: 'Chat' },
  ],
])('%s', (_, previousFields, changes, expectedFields) => {
  expect(
    changeChatRule([{ ...chatApp, ...previousFields }], changes),
  ).toMatchObject([expectedFields]);
});

it.each([
  [true, 'double'],
  [false, 'tap'],
])(
  'beside a tap rule with enabled %s, starts a new rule with %s',
  (enabled, patternId) => {
    const otherRule = { ...mailRule, enabled, patternId: 'tap' };

    expect(changeChatRule([otherRule], { enabled: true })).toMatchObject([
      otherRule,
      { ...chatApp, patternId },
    ]);
  },
);

it('throws for a value that could not be read back', () => {
  expect(() => changeChatRule([], { repeatCount: 11 })).toThrow('<=10');
});
