import {
  findPatternNameError,
  getPattern,
  pickLeastUsedPresetId,
  PRESET_PATTERNS,
} from '../../src/domain/patterns';
import { findSegmentsError } from '../../src/domain/segments';
import { knockPattern } from '../../test/testData';

it.each(PRESET_PATTERNS)('preset $id is a valid pattern', ({ segments }) => {
  expect(findSegmentsError(segments)).toBeNull();
});

describe('getPattern', () => {
  it.each([
    ['long', 'long'],
    [knockPattern.id, knockPattern.id],
    ['deleted', 'double'],
    ['constructor', 'double'],
  ])('resolves %s to %s', (patternId, expectedId) => {
    expect(getPattern([knockPattern], patternId).id).toBe(expectedId);
  });
});

describe('pickLeastUsedPresetId', () => {
  const presetIds = PRESET_PATTERNS.map(({ id }) => id);

  it.each([
    ['tap', []],
    ['triple', ['double', 'tap']],
    ['tap', [null, knockPattern.id]],
    ['double', [...presetIds, 'tap']],
  ])('picks %s after %j', (expectedId, usedIds) => {
    const rules = usedIds.map(patternId => ({ patternId }));

    expect(pickLeastUsedPresetId(rules)).toBe(expectedId);
  });
});

describe('findPatternNameError', () => {
  it.each([
    ['Door', null],
    ['Café', null],
    ['🔔', null],
    [` ${'a'.repeat(40)} `, null],
    ['a'.repeat(41), 'nameTooLong'],
    ['  ', 'nameEmpty'],
    ['\u200e\u200b', 'nameEmpty'],
    [' my  KNOCK ', 'nameTaken'],
    ['Heartbeat', 'nameTaken'],
  ])('gives %j the error %s', (name, expectedError) => {
    expect(findPatternNameError(name, ['My knock', 'Cafe'])).toBe(
      expectedError,
    );
  });
});
