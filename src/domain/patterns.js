import { memoizeByReference } from './memoize';
import { foldCase } from './text';

export const DEFAULT_PATTERN_ID = 'double';
export const DEFAULT_DISCONNECT_PATTERN_ID = 'long';
export const MAX_PATTERN_NAME_LENGTH = 40;

export const PRESET_PATTERNS = Object.entries({
  tap: [0, 200],
  double: [0, 200, 150, 200],
  triple: [0, 150, 120, 150, 120, 150],
  long: [0, 1200],
  heartbeat: [0, 100, 100, 300, 450, 100, 100, 300],
  rising: [0, 100, 150, 300, 150, 700],
  urgent: [0, 120, 80, 120, 80, 120, 250, 600, 250, 120, 80, 120, 80, 120],
}).map(([id, segments], index) => ({
  id,
  number: index + 1,
  segments,
  builtIn: true,
}));

const PRESETS_BY_ID = new Map(
  PRESET_PATTERNS.map(preset => [preset.id, preset]),
);

export function isPresetId(patternId) {
  return PRESETS_BY_ID.has(patternId);
}

export function getPreset(presetId) {
  return PRESETS_BY_ID.get(presetId);
}

export const DEFAULT_PATTERN = getPreset(DEFAULT_PATTERN_ID);

export const listPatterns = memoizeByReference(customPatterns => [
  ...PRESET_PATTERNS,
  ...customPatterns,
]);

const indexPatterns = memoizeByReference(
  customPatterns =>
    new Map(listPatterns(customPatterns).map(pattern => [pattern.id, pattern])),
);

export function findPattern(customPatterns, patternId) {
  return indexPatterns(customPatterns).get(patternId) ?? null;
}

/** Like `findPattern`, but returns the default preset for an unknown `patternId`. */
export function getPattern(customPatterns, patternId) {
  return findPattern(customPatterns, patternId) ?? DEFAULT_PATTERN;
}

/** Returns the id of the first preset that the fewest of `rules` use. */
export function pickLeastUsedPresetId(rules) {
  const useCounts = PRESET_PATTERNS.map(
    ({ id }) => rules.filter(rule => rule.patternId === id).length,
  );
  return PRESET_PATTERNS[useCounts.indexOf(Math.min(...useCounts))].id;
}

/** Returns the code of the rule that `name` breaks, or null. */
export function findPatternNameError(name, existingNames) {
  const foldedName = foldCase(name);
  if (foldedName === '') {
    return 'nameEmpty';
  }
  if (name.trim().length > MAX_PATTERN_NAME_LENGTH) {
    return 'nameTooLong';
  }
  // Automation resolves preset ids before names, so they are reserved in every language.
  const reservedNames = [...existingNames, ...PRESETS_BY_ID.keys()];
  return reservedNames.map(foldCase).includes(foldedName) ? 'nameTaken' : null;
}
