// Shorter numbers are service codes, which have no country or trunk prefix.
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
// Digits before these can be a trunk prefix in one format and a country code in the other.
const MAX_COMPARED_DIGIT_COUNT = 10;
// An extension, a dialing pause, or a sender id such as `N26`.
const END_OF_NUMBER = /[a-z,;#]/i;

function toDialString(text) {
  const [number] = text.split(END_OF_NUMBER, 1);
  return number.replace('(0)', '').replace(/[^\d+]/g, '');
}

/** Mobile numbers of Mexico and Argentina are written both with and without this digit. */
function removeMobilePrefix(dialString) {
  return dialString.replace('+521', '+52').replace('+549', '+54');
}

/**
 * Returns `{ digits, isInternational }` without leading zeros, or null when `text` has
 * no number. Only `+` counts as international: exit codes such as 00 and 0011 overlap.
 */
export function parsePhoneNumber(text) {
  const dialString = removeMobilePrefix(toDialString(text));
  const digits = dialString.replace(/\D/g, '').replace(/^0+/, '');
  return digits === ''
    ? null
    : { digits, isInternational: dialString.startsWith('+') };
}

/** Returns a key that is equal for all formats of one number. */
export function getNumberSuffix({ digits }) {
  return digits.slice(-MIN_SUBSCRIBER_DIGIT_COUNT);
}

/** Compares two parsed numbers, each in national or international format. */
export function isSamePhoneNumber(first, second) {
  const digitCount = Math.min(
    first.digits.length,
    second.digits.length,
    MAX_COMPARED_DIGIT_COUNT,
  );
  const areBothInternational = first.isInternational && second.isInternational;
  if (areBothInternational || digitCount < MIN_SUBSCRIBER_DIGIT_COUNT) {
    return first.digits === second.digits;
  }
  return first.digits.slice(-digitCount) === second.digits.slice(-digitCount);
}
