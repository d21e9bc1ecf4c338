import { findSegmentsError, MAX_SEGMENT_COUNT } from './segments';

export function formatPatternString(segments) {
  return segments.join(',');
}

function findSyntaxError(values) {
  if (values.some(value => /\D/.test(value))) {
    return 'invalidCharacter';
  }
  if (values.includes('')) {
    return values.length === 1 ? 'empty' : 'missingNumber';
  }
  return null;
}

/** Parses digits separated by commas. Returns `{ segments, error }`, one of them null. */
export function parsePatternString(text) {
  // One value past the limit is enough to refuse a text of any length.
  const values = text
    .split(',', MAX_SEGMENT_COUNT + 1)
    .map(value => value.trim());
  const segments = values.map(Number);
  const error = findSyntaxError(values) ?? findSegmentsError(segments);
  return { segments: error === null ? segments : null, error };
}
