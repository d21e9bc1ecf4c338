import builtInSounds from './builtInSounds.json';

export const MAX_SOUND_DURATION_MS = 30000;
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

/** Returns why a picked file cannot be uploaded, or null. */
export function findUploadError({ sizeBytes, durationMs }) {
  if (durationMs === null || durationMs === 0) {
    return sizeBytes > MAX_SOUND_SIZE_BYTES ? 'tooLarge' : 'notAudio';
  }
  if (durationMs > MAX_SOUND_DURATION_MS) {
    return 'tooLong';
  }
  return sizeBytes > MAX_SOUND_SIZE_BYTES ? 'tooLarge' : null;
}

export function removeFileExtension(fileName) {
  return fileName.replace(/(.)\.\w{2,4}$/, '$1');
}
