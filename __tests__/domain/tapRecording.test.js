import fc from 'fast-check';
import {
  formatPatternString,
  parsePatternString,
} from '../../src/domain/patternString';
import {
  appendPulse,
  canAppendPulse,
  removeLastPulse,
} from '../../src/domain/tapRecording';
import { PROPERTY_OPTIONS } from '../../test/domain/builders';

describe('appendPulse', () => {
  it.each([
    ['starts the first tap without a pause', [], 900, 300, [0, 300]],
    ['rounds to milliseconds', [0, 100], 150.4, 299.6, [0, 100, 150, 300]],
    ['lengthens a segment to 40 ms', [0, 100], -5, 0, [0, 100, 40, 40]],
    ['shortens a segment to 10 s', [], 0, 10001, [0, 10000]],
    ['replaces a trailing pause', [0, 100, 999], 50, 60, [0, 100, 50, 60]],
  ])('%s', (_, segments, pauseMs, pulseMs, expectedSegments) => {
    expect(appendPulse(segments, { pauseMs, pulseMs })).toEqual(
      expectedSegments,
    );
  });

  it('shortens the last tap to a total of 30 s', () => {
    const segments = [0, 10000, 10000, 9000];

    expect(appendPulse(segments, { pauseMs: 600, pulseMs: 600 })).toEqual([
      ...segments,
      600,
      400,
    ]);
  });

  it.each([300, 3000, 60000])(
    'gives a valid pattern for any taps of up to %i ms',
    maxMs => {
      const duration = fc
        .integer({ min: -1000, max: maxMs * 10 })
        .map(tenths => tenths / 10);
      const tap = fc.record({ pauseMs: duration, pulseMs: duration });
      const tapSequence = fc.array(tap, {
        minLength: 1,
        maxLength: 60,
        size: 'max',
      });
      const property = fc.property(tapSequence, taps => {
        const text = formatPatternString(taps.reduce(appendPulse, []));

        expect(parsePatternString(text).error).toBeNull();
      });
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );
});

describe('canAppendPulse', () => {
  it.each([
    ['62 segments', true, Array(62).fill(100)],
    ['64 segments', false, Array(64).fill(100)],
    ['80 ms left', true, [0, 10000, 10000, 9920]],
    ['79 ms left', false, [0, 10000, 10000, 9921]],
  ])('with %s is %s', (_, expected, segments) => {
    expect(canAppendPulse(segments)).toBe(expected);
  });
});

describe('removeLastPulse', () => {
  it.each([
    [
      [0, 100, 50, 200],
      [0, 100],
    ],
    [
      [0, 100, 50, 200, 70],
      [0, 100],
    ],
    [[0, 100], []],
    [[], []],
  ])('turns %j into %j', (segments, expectedSegments) => {
    expect(removeLastPulse(segments)).toEqual(expectedSegments);
  });
});
