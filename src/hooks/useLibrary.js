import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findPattern, listPatterns } from '../domain/patterns';
import { BUILT_IN_SOUNDS, findSound } from '../domain/sounds';
import { useEffectiveState, useStore } from './useRuntime';

function addPatternName(pattern, t) {
  return pattern?.builtIn
    ? { ...pattern, name: t(`presets.${pattern.id}`) }
    : pattern;
}

function addSoundName(sound, t) {
  return sound?.builtIn
    ? { ...sound, name: t(`builtInSounds.${sound.id}`) }
    : sound;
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

/** Returns the sounds that can play, each with its name: uploads, then built-in sounds. */
export function useSounds() {
  const { t } = useTranslation();
  const uploadedSounds = useEffectiveState(state => state.uploadedSounds);
  return [...uploadedSounds, ...BUILT_IN_SOUNDS].map(sound =>
    addSoundName(sound, t),
  );
}

/** Returns the stored or built-in sound with its name, or null. */
export function useSound(soundId) {
  const { t } = useTranslation();
  const sound = useStore(state => findSound(state.uploadedSounds, soundId));
  return addSoundName(sound, t);
}
