import { hasPatternOrSound } from './appRules';
import {
  DEFAULT_DISCONNECT_PATTERN_ID,
  DEFAULT_PATTERN_ID,
  findPattern,
} from './patterns';
import { findSound } from './sounds';

// A `library` is `{ customPatterns, uploadedSounds }`: what a reference can name, besides built-ins.

function resolvePatternId(library, patternId, fallbackId) {
  const isMissing =
    patternId !== null &&
    findPattern(library.customPatterns, patternId) === null;
  return isMissing ? fallbackId : patternId;
}

function resolveSoundId(library, soundId) {
  return findSound(library.uploadedSounds, soundId)?.id ?? null;
}

export function resetAppRuleReferences(rule, library) {
  const resetRule = {
    ...rule,
    patternId: resolvePatternId(library, rule.patternId, DEFAULT_PATTERN_ID),
    soundId: resolveSoundId(library, rule.soundId),
  };
  // A sound-only rule that loses its sound must still alert.
  return rule.enabled && !hasPatternOrSound(resetRule)
    ? { ...resetRule, patternId: DEFAULT_PATTERN_ID }
    : resetRule;
}

/** Returns the slices that refer to patterns and sounds, reset where `library` lacks one. */
export function resetMissingReferences(
  { appRules, contactRules, settings, chime },
  library,
) {
  return {
    appRules: appRules.map(rule => resetAppRuleReferences(rule, library)),
    contactRules: contactRules.map(rule => ({
      ...rule,
      patternId: resolvePatternId(library, rule.patternId, null),
      soundId: resolveSoundId(library, rule.soundId),
      callSoundId: resolveSoundId(library, rule.callSoundId),
    })),
    settings: {
      ...settings,
      globalPatternId: resolvePatternId(
        library,
        settings.globalPatternId,
        DEFAULT_PATTERN_ID,
      ),
      disconnectPatternId: resolvePatternId(
        library,
        settings.disconnectPatternId,
        DEFAULT_DISCONNECT_PATTERN_ID,
      ),
    },
    chime: {
      ...chime,
      patternId: resolvePatternId(library, chime.patternId, DEFAULT_PATTERN_ID),
    },
  };
}

/** Returns `{ path, patternId }` for each field that names a pattern. */
function listPatternReferences({ appRules, contactRules, settings, chime }) {
  const listRuleReferences = (sliceName, rules) =>
    rules.map(({ patternId }, index) => ({
      path: `${sliceName}.${index}.patternId`,
      patternId,
    }));
  const { globalPatternId, disconnectPatternId } = settings;
  return [
    ...listRuleReferences('appRules', appRules),
    ...listRuleReferences('contactRules', contactRules),
    { path: 'settings.globalPatternId', patternId: globalPatternId },
    { path: 'settings.disconnectPatternId', patternId: disconnectPatternId },
    { path: 'chime.patternId', patternId: chime.patternId },
  ].filter(({ patternId }) => patternId !== null);
}

/** Returns the dotted path of the first field that names a pattern which `state` lacks, or null. */
export function findMissingPatternPath(state) {
  const reference = listPatternReferences(state).find(
    ({ patternId }) => findPattern(state.customPatterns, patternId) === null,
  );
  return reference?.path ?? null;
}

export function countPatternUses(state, patternId) {
  return listPatternReferences(state).filter(
    reference => reference.patternId === patternId,
  ).length;
}

export function countSoundUses({ appRules, contactRules }, soundId) {
  return [...appRules, ...contactRules].filter(
    rule => rule.soundId === soundId || rule.callSoundId === soundId,
  ).length;
}
