import { findSegmentsError, listPulses } from '../../src/domain/segments';

describe('findSegmentsError', () => {
  it.each([
    ['2 segments', [0, 1]],
    ['64 segments', Array(64).fill(100)],
    ['a segment of 10000 ms', [0, 10000]],
    ['a total of 30000 ms', [0, 10000, 10000, 10000]],
    ['a trailing pause', [0, 100, 200]],
  ])('accepts %s', (_, segments) => {
    expect(findSegmentsError(segments)).toBeNull();
  });

  it.each([
    ['1 segment', [100], 'tooFewSegments'],
    ['65 segments', Array(65).fill(100), 'tooManySegments'],
    ['a vibration of 10001 ms', [0, 10001], 'segmentTooLong'],
    ['a pause of 10001 ms', [10001, 100], 'segmentTooLong'],
    ['a total of 30001 ms', [1, 10000, 10000, 10000], 'patternTooLong'],
    ['pauses alone', [100, 0, 100, 0], 'noVibration'],
  ])('refuses %s', (_, segments, expectedError) => {
    expect(findSegmentsError(segments)).toBe(expectedError);
  });
});

describe('listPulses', () => {
  it('starts each pulse after the segments before it', () => {
    expect(listPulses([50, 200, 100, 300])).toEqual([
      { startMs: 50, durationMs: 200 },
      { startMs: 350, durationMs: 300 },
    ]);
  });

  it('omits a vibration of 0 ms', () => {
    expect(listPulses([0, 0, 100, 300])).toEqual([
      { startMs: 100, durationMs: 300 },
    ]);
  });
});
