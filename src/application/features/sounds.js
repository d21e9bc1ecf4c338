import {
  findUploadError,
  MAX_SOUND_SIZE_BYTES,
  removeFileExtension,
} from '../../domain/sounds';

/** Uploads, previews and deletes sounds, and keeps the uploads on the watch. */
export function startSounds({ adapters, store, watchClient }) {
  const { soundFiles, soundPlayer, watchLink, idGenerator, logger } = adapters;
  let latestPreview = null;

  /** A failure is only logged: the watch asks again for a sound that it lacks. */
  async function updateWatch(sendUpdate) {
    try {
      if (store.getState().watch.connectionState !== 'notPaired') {
        await sendUpdate();
      }
    } catch (error) {
      logger.logError('Updating a sound on the watch failed', error);
    }
  }

  function sendSound({ id, uri }) {
    return updateWatch(() => watchLink.putSound(id, uri));
  }

  /** Resolves to `{ sound }`, `{ error }`, or null when the user cancels. */
  async function uploadSound() {
    const file = await soundFiles.pickFile(MAX_SOUND_SIZE_BYTES);
    if (file === null) {
      return null;
    }
    const error = findUploadError(file);
    if (error !== null) {
      return { error };
    }
    const id = idGenerator.createUuid();
    const sound = {
      id,
      name: removeFileExtension(file.fileName),
      uri: await soundFiles.importFile(file.sourceUri, id),
      durationMs: file.durationMs,
      sizeBytes: file.sizeBytes,
    };
    store.getState().addUploadedSound(sound);
    await sendSound(sound);
    return { sound };
  }

  function stopPreview() {
    if (store.getState().previewSoundId !== null) {
      soundPlayer.stop();
    }
  }

  async function previewSound(sound) {
    const preview = soundPlayer.play(sound);
    latestPreview = preview;
    store.setState({ previewSoundId: sound.id });
    try {
      await preview;
    } finally {
      if (latestPreview === preview) {
        store.setState({ previewSoundId: null });
      }
    }
  }

  async function deleteSound(soundId) {
    stopPreview();
    store.getState().removeUploadedSound(soundId);
    await soundFiles.deleteFile(soundId);
    await updateWatch(() => watchLink.deleteSound(soundId));
  }

  watchClient.missingSoundIds.subscribe(soundId => {
    const { uploadedSounds } = store.getState();
    uploadedSounds.filter(({ id }) => id === soundId).forEach(sendSound);
  });
  store.subscribe(({ isHydrated, watch, uploadedSounds }, previousState) => {
    const isNewlyPaired =
      watch !== previousState.watch &&
      previousState.watch.connectionState === 'notPaired';
    if (isHydrated && isNewlyPaired) {
      uploadedSounds.forEach(sendSound);
    }
  });

  return { uploadSound, previewSound, stopPreview, deleteSound };
}
