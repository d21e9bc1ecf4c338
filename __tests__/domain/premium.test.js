import { getEffectiveState } from '../../src/domain/premium';
import { createState } from '../../test/domain/builders';
import {
  annRule,
  chatRule,
  doorbellSound,
  knockPattern,
} from '../../test/testData';

const FREE = { entitlement: { premium: false } };
const LIBRARY = {
  customPatterns: [knockPattern],
  uploadedSounds: [doorbellSound],
};
const createRuleSlice = fields => ({ appRules: [{ ...chatRule, ...fields }] });

// Each row has a feature, the slices that use it, and those slices without it.
const ADVANCED_FEATURES = [
  [
    'keywords',
    createRuleSlice({ keywords: ['a'] }),
    createRuleSlice({ keywords: [] }),
  ],
  [
    'speech of an app',
    createRuleSlice({ tts: true }),
    createRuleSlice({ tts: false }),
  ],
  ['contact rules', { contactRules: [annRule] }, { contactRules: [] }],
  ['speech', { speech: { enabled: true } }, { speech: { enabled: false } }],
];
const BASIC_FEATURES = [
  [
    'a custom pattern',
    createRuleSlice({ patternId: knockPattern.id }),
    createRuleSlice({ patternId: 'double' }),
  ],
  [
    'an uploaded sound',
    createRuleSlice({ soundId: doorbellSound.id }),
    createRuleSlice({ soundId: null }),
  ],
  [
    'an uploaded sound alone',
    createRuleSlice({ patternId: null, soundId: doorbellSound.id }),
    createRuleSlice({ patternId: 'double' }),
  ],
  [
    'repeats',
    createRuleSlice({ repeatCount: 3 }),
    createRuleSlice({ repeatCount: 0 }),
  ],
  [
    'blocking',
    createRuleSlice({ blocked: true }),
    createRuleSlice({ blocked: false }),
  ],
  [
    'global vibration',
    { settings: { globalVibration: true } },
    { settings: { globalVibration: false } },
  ],
  [
    'the screen timeout',
    { settings: { watchScreenTimeoutSec: 20 } },
    { settings: { watchScreenTimeoutSec: null } },
  ],
  [
    'the disconnect pattern',
    { settings: { disconnectPatternId: 'tap' } },
    { settings: { disconnectPatternId: 'long' } },
  ],
  ['the chime', { chime: { enabled: true } }, { chime: { enabled: false } }],
  [
    'automation',
    { automation: { enabled: true } },
    { automation: { enabled: false } },
  ],
];
const ALL_FEATURES = [...ADVANCED_FEATURES, ...BASIC_FEATURES];

describe('without premium', () => {
  it.each(ALL_FEATURES)('removes %s', (_, slices, expectedSlices) => {
    const state = createState({ ...LIBRARY, ...FREE, ...slices });

    expect(getEffectiveState(state)).toMatchObject(expectedSlices);
  });

  it.each(ALL_FEATURES)('leaves %s in the stored state', (_, slices) => {
    const state = createState({ ...LIBRARY, ...FREE, ...slices });
    const storedJson = JSON.stringify(state);

    getEffectiveState(state);

    expect(JSON.stringify(state)).toBe(storedJson);
  });

  it('keeps a preset and a built-in sound', () => {
    const slices = createRuleSlice({ patternId: 'urgent', soundId: 'bell' });

    expect(
      getEffectiveState(createState({ ...FREE, ...slices })),
    ).toMatchObject(slices);
  });
});

describe('with premium and advanced mode off', () => {
  function createBasicState(slices) {
    const settings = { ...slices.settings, advancedMode: false };
    return createState({ ...LIBRARY, ...slices, settings });
  }

  it.each(ADVANCED_FEATURES)('removes %s', (_, slices, expectedSlices) => {
    expect(getEffectiveState(createBasicState(slices))).toMatchObject(
      expectedSlices,
    );
  });

  it.each(BASIC_FEATURES)('keeps %s', (_, slices) => {
    expect(getEffectiveState(createBasicState(slices))).toMatchObject(slices);
  });
});

it('keeps everything with premium and advanced mode', () => {
  const state = createState();

  expect(getEffectiveState(state)).toBe(state);
});

it('reuses the effective rules when another slice changes', () => {
  const state = createState({ ...FREE, appRules: [chatRule] });

  expect(getEffectiveState({ ...state, history: [] }).appRules).toBe(
    getEffectiveState(state).appRules,
  );
});
