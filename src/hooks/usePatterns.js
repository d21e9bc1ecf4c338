import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findPattern, listPatterns } from '../domain/patterns';
import { useEffectiveState, useStore } from './useRuntime';

function addPatternName(pattern, t) {
  return pattern?.builtIn
    ? { ...pattern, name: t(`presets.${pattern.id}`) }
    : pattern;
}

/** Returns the patterns that can play, each with its name: presets, then custom patterns. */
export function usePatterns() {
  const { t } = useTranslation();
  const patterns = useEffectiveState(state =>
    listPatterns(state.customPatterns),
  );
  return useMemo(
    () => patterns.map(pattern => addPatternName(pattern, t)),
    [patterns, t],
  );
}

/** Returns the stored or preset pattern with its name, or null. */
export function usePattern(patternId) {
  const { t } = useTranslation();
  const pattern = useStore(state =>
    findPattern(state.customPatterns, patternId),
  );
  return addPatternName(pattern, t);
}
