export function createFakeSoundFiles({ systemUi }) {
  const soundFiles = {
    /** The URI of each imported file, by sound id. */
    files: new Map(),

    pickFile: maxSizeBytes =>
      systemUi.openScreen('soundPicker', { maxSizeBytes }),

    async importFile(_sourceUri, soundId) {
      const uri = `file:///data/user/0/app.thrum/files/sounds/${soundId}`;
      soundFiles.files.set(soundId, uri);
      return uri;
    },

    async deleteFile(soundId) {
      soundFiles.files.delete(soundId);
    },
  };
  return soundFiles;
}
