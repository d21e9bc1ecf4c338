import {
  countPatternUses,
  countSoundUses,
  resetMissingReferences,
} from '../../src/domain/references';
import { createState } from '../../test/domain/builders';
import {
  annRule,
  chatRule,
  doorbellSound,
  knockPattern,
} from '../../test/testData';

const patternId = knockPattern.id;
const soundId = doorbellSound.id;
const state = createState({
  customPatterns: [knockPattern],
  uploadedSounds: [doorbellSound],
  appRules: [{ ...chatRule, patternId, soundId }],
  contactRules: [{ ...annRule, patternId, soundId, callSoundId: soundId }],
  settings: { globalPatternId: patternId, disconnectPatternId: patternId },
  chime: { patternId },
});

describe('resetMissingReferences', () => {
  it('changes nothing while the library is complete', () => {
    expect({ ...state, ...resetMissingReferences(state, state) }).toEqual(
      state,
    );
  });

  it('resets every use of a deleted pattern', () => {
    expect(
      resetMissingReferences(state, { ...state, customPatterns: [] }),
    ).toMatchObject({
      appRules: [{ patternId: 'double', soundId }],
      contactRules: [{ patternId: null, soundId }],
      settings: { globalPatternId: 'double', disconnectPatternId: 'long' },
      chime: { patternId: 'double' },
    });
  });

  it('resets every use of a deleted sound', () => {
    expect(
      resetMissingReferences(state, { ...state, uploadedSounds: [] }),
    ).toMatchObject({
      appRules: [{ patternId, soundId: null }],
      contactRules: [{ patternId, soundId: null, callSoundId: null }],
    });
  });

  it.each([
    ['bell', null],
    ['deleted', 'double'],
  ])(
    'gives a sound-only rule with sound %s the pattern %s',
    (ruleSoundId, expectedId) => {
      const soundOnlyState = createState({
        appRules: [{ ...chatRule, patternId: null, soundId: ruleSoundId }],
      });

      expect(
        resetMissingReferences(soundOnlyState, state).appRules,
      ).toMatchObject([{ patternId: expectedId }]);
    },
  );
});

it.each([
  [patternId, 5],
  ['tap', 0],
  [undefined, 0],
])('counts the uses of pattern %s as %i', (id, expectedCount) => {
  expect(countPatternUses(state, id)).toBe(expectedCount);
});

it.each([
  [soundId, 2],
  ['bell', 0],
])('counts the rules with sound %s as %i', (id, expectedCount) => {
  expect(countSoundUses(state, id)).toBe(expectedCount);
});

it('counts a contact that has a sound only for calls', () => {
  const contactRules = [{ ...annRule, callSoundId: soundId }];

  expect(countSoundUses(createState({ contactRules }), soundId)).toBe(1);
});
