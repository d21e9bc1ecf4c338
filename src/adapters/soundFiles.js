import { NativeModules } from 'react-native';

const { ThrumSoundFiles } = NativeModules;

export const soundFiles = {
  /**
   * Opens the system picker and copies nothing. Resolves to null when cancelled,
   * else to `{ sourceUri, fileName, sizeBytes, durationMs }`. Counting `sizeBytes`
   * stops once it exceeds `maxSizeBytes`; `durationMs` is null unless it is audio.
   */
  pickFile: maxSizeBytes => ThrumSoundFiles.pickFile(maxSizeBytes),

  /** Copies `sourceUri` into app storage and resolves to its URI. A failure leaves no file. */
  importFile: (sourceUri, soundId) =>
    ThrumSoundFiles.importFile(sourceUri, soundId),

  deleteFile: soundId => ThrumSoundFiles.deleteFile(soundId),
};
