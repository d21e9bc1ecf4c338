import builtInSounds from './builtInSounds.json';

const MAX_SOUND_DURATION_MS = 30000;
export const MAX_SOUND_SIZE_BYTES = 2 * 1024 * 1024;

export const BUILT_IN_SOUNDS = builtInSounds.map(sound => ({
  ...sound,
  builtIn: true,
}));

export function findSound(uploadedSounds, soundId) {
  const hasId = sound => sound.id === soundId;
  return BUILT_IN_SOUNDS.find(hasId) ?? uploadedSounds.find(hasId) ?? null;
}

export function getSoundDurationMs(uploadedSounds, soundId) {
  return findSound(uploadedSounds, soundId)?.durationMs ?? 0;
}

/** Returns why a picked file cannot be uploaded, or null. `durationMs` is null when unknown. */
export function findUploadError({ sizeBytes, durationMs }) {
  if (durationMs > MAX_SOUND_DURATION_MS) {
    return 'tooLong';
  }
  if (sizeBytes > MAX_SOUND_SIZE_BYTES) {
    return 'tooLarge';
  }
  return durationMs > 0 ? null : 'notAudio';
}

/** Digits alone, as in `Memo 14.30`, are not an extension. */
export function removeFileExtension(fileName) {
  return fileName.replace(/(.)\.(?!\d+$)\w{2,4}$/, '$1');
}
