import { NativeModules } from 'react-native';

const { ThrumBackupFile } = NativeModules;

export const backupFile = {
  /** Writes `text` as UTF-8 where the user chooses. Resolves to false when cancelled. */
  saveFile: (fileName, text) => ThrumBackupFile.saveFile(fileName, text),

  /**
   * Resolves to the chosen file's text, read as UTF-8, or null when cancelled.
   * Rejects with `code` `tooLarge` once it has read more than `maxSizeBytes`.
   */
  openFile: maxSizeBytes => ThrumBackupFile.openFile(maxSizeBytes),
};
