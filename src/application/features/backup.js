import { lightFormat } from 'date-fns/lightFormat';
import {
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
} from '../../domain/backup';
import { resetMissingReferences } from '../../domain/references';

export function createBackup({ adapters, store }) {
  const { backupFile, clock } = adapters;

  /** Resolves to false when the user cancels. */
  function exportBackup() {
    const fileName = `thrum-backup-${lightFormat(clock.getTime(), 'yyyy-MM-dd')}.json`;
    return backupFile.saveFile(fileName, serializeBackup(store.getState()));
  }

  /** Changes nothing. Resolves like `parseBackup`, or to null when the user cancels. */
  async function readBackup() {
    try {
      const text = await backupFile.openFile(MAX_BACKUP_SIZE_BYTES);
      return text === null ? null : parseBackup(text);
    } catch (error) {
      return { error: error.code === 'tooLarge' ? 'tooLarge' : 'unreadable' };
    }
  }

  /** One state change is one storage transaction, so all of `content` is stored or none. */
  function importBackup(content) {
    store.setState(({ uploadedSounds }) => ({
      ...content,
      ...resetMissingReferences(content, {
        customPatterns: content.customPatterns,
        uploadedSounds,
      }),
    }));
  }

  return { exportBackup, readBackup, importBackup };
}
