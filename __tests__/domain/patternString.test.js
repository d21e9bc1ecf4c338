import fc from 'fast-check';
import {
  formatPatternString,
  parsePatternString,
} from '../../src/domain/patternString';
import { findSegmentsError } from '../../src/domain/segments';
import { HUGE_TEXT_LENGTH, PROPERTY_OPTIONS } from '../../test/domain/builders';

const validSegments = fc
  .integer({ min: 2, max: 64 })
  .chain(length =>
    fc.array(fc.nat(Math.min(10000, Math.floor(30000 / length))), {
      minLength: length,
      maxLength: length,
    }),
  )
  .filter(segments => findSegmentsError(segments) === null);

it.each([
  '0,400,200,400',
  ' 0 , 400 ,200, 400 ',
  '0,400,\r\n200,400\n',
  '0,\u00a0400,\t200,400',
  '000,0400,200,400',
])('parses %j', text => {
  expect(parsePatternString(text)).toEqual({
    segments: [0, 400, 200, 400],
    error: null,
  });
});

it.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['0,300,x', 'invalidCharacter'],
  ['0,-300', 'invalidCharacter'],
  ['0,1.5', 'invalidCharacter'],
  ['0,1e3', 'invalidCharacter'],
  ['0,0x10', 'invalidCharacter'],
  ['0,3 00', 'invalidCharacter'],
  ['0;300', 'invalidCharacter'],
  ['[0,300]', 'invalidCharacter'],
  ['0,３００', 'invalidCharacter'],
  ['0,300,', 'missingNumber'],
  ['0,,300', 'missingNumber'],
  [',', 'missingNumber'],
  ['300', 'tooFewSegments'],
  ['0,10001', 'segmentTooLong'],
  ['1,10000,10000,10000', 'patternTooLong'],
  ['300,0', 'noVibration'],
])('refuses %j as %s', (text, error) => {
  expect(parsePatternString(text)).toEqual({ segments: null, error });
});

it.each([
  [64, null],
  [65, 'tooManySegments'],
])('gives %i numbers the error %s', (count, expectedError) => {
  const text = Array(count).fill(100).join(',');

  expect(parsePatternString(text).error).toBe(expectedError);
});

it.each([
  ['1,', 'tooManySegments'],
  ['9', 'tooFewSegments'],
  [' ', 'empty'],
  [',', 'missingNumber'],
  ['x', 'invalidCharacter'],
])('refuses 5 MB of %j as %s', (filler, expectedError) => {
  const text = ''.padEnd(HUGE_TEXT_LENGTH, filler);

  expect(parsePatternString(text).error).toBe(expectedError);
});

it('parses every formatted valid pattern back to its segments', () => {
  const property = fc.property(validSegments, segments => {
    const text = formatPatternString(segments);

    expect(parsePatternString(text).segments).toEqual(segments);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
