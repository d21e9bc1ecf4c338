import { encodeMorse } from '../../src/domain/morse';
import { findSegmentsError, listPulses } from '../../src/domain/segments';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

it.each([
  ['E', [0, 120]],
  ['T', [0, 360]],
  ['A', [0, 120, 120, 360]],
  ['ET', [0, 120, 360, 360]],
])('encodes %s as %j', (text, segments) => {
  expect(encodeMorse(text)).toEqual({ segments, error: null });
});

// In binary order, with a dot as 0 and a dash as 1. `_` marks a code without a letter.
it.each([
  [1, 'ET'],
  [2, 'IANM'],
  [3, 'SURWDKGO'],
  [4, 'HVF_L_PJBXCYZQ__'],
])(
  'assigns the international codes of length %i',
  (symbolCount, expectedLetters) => {
    const letters = Array(2 ** symbolCount).fill('_');
    for (const letter of ALPHABET) {
      const bits = listPulses(encodeMorse(letter).segments).map(
        ({ durationMs }) => (durationMs === 120 ? 0 : 1),
      );
      if (bits.length === symbolCount) {
        letters[parseInt(bits.join(''), 2)] = letter;
      }
    }

    expect(letters.join('')).toBe(expectedLetters);
  },
);

it.each(['et', ' E T ', 'E.T.', 'É.-T.', 'ＥＴ'])('reads %j as ET', text => {
  expect(encodeMorse(text).segments).toEqual([0, 120, 360, 360]);
});

it('gives a valid pattern for the four longest letters', () => {
  expect(findSegmentsError(encodeMorse('JQYJ').segments)).toBeNull();
});

it.each([
  ['ABCDE', 'tooManyLetters'],
  ['', 'notLetters'],
  ['...', 'notLetters'],
  ['A1', 'notLetters'],
  ['Жо', 'notLetters'],
  ['李', 'notLetters'],
  ['🙂', 'notLetters'],
])('refuses %j as %s', (text, error) => {
  expect(encodeMorse(text)).toEqual({ segments: null, error });
});
