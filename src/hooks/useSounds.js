import { useTranslation } from 'react-i18next';
import { BUILT_IN_SOUNDS, findSound } from '../domain/sounds';
import { useEffectiveState, useStore } from './useRuntime';

function addSoundName(sound, t) {
  return sound?.builtIn
    ? { ...sound, name: t(`builtInSounds.${sound.id}`) }
    : sound;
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
