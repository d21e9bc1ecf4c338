import { foldCaseAndAccents } from './text';

export const MAX_MORSE_LETTER_COUNT = 4;

const UNIT_MS = 120;
const LETTER_GAP_MS = 3 * UNIT_MS;
const SYMBOL_DURATIONS_MS = { '.': UNIT_MS, '-': 3 * UNIT_MS };

// prettier-ignore
const CODES = {
  A: '.-', B: '-...', C: '-.-.', D: '-..', E: '.', F: '..-.', G: '--.',
  H: '....', I: '..', J: '.---', K: '-.-', L: '.-..', M: '--', N: '-.',
  O: '---', P: '.--.', Q: '--.-', R: '.-.', S: '...', T: '-', U: '..-',
  V: '...-', W: '.--', X: '-..-', Y: '-.--', Z: '--..',
};

function encodeLetter(letter, letterIndex) {
  const leadingPauseMs = letterIndex === 0 ? 0 : LETTER_GAP_MS;
  return [...CODES[letter]].flatMap((symbol, symbolIndex) => [
    symbolIndex === 0 ? leadingPauseMs : UNIT_MS,
    SYMBOL_DURATIONS_MS[symbol],
  ]);
}

/** Encodes initials such as `jd` or `J.-É.`. Returns `{ segments, error }`, one of them null. */
export function encodeMorse(text) {
  const letters = foldCaseAndAccents(text).replace(/[ .-]/g, '');
  if (!/^[A-Z]+$/.test(letters)) {
    return { segments: null, error: 'notLetters' };
  }
  if (letters.length > MAX_MORSE_LETTER_COUNT) {
    return { segments: null, error: 'tooManyLetters' };
  }
  return { segments: [...letters].flatMap(encodeLetter), error: null };
}
