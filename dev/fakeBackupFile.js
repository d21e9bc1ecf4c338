import { createNativeError } from './createNativeError';

export function createFakeBackupFile({ systemUi }) {
  return {
    async saveFile(fileName, text) {
      return Boolean(
        await systemUi.openScreen('backupSave', { fileName, text }),
      );
    },

    async openFile(maxSizeBytes) {
      const text = await systemUi.openScreen('backupOpen');
      if (text === null) {
        return null;
      }
      const sizeBytes = new TextEncoder().encode(text).length;
      if (sizeBytes > maxSizeBytes) {
        throw createNativeError(
          'tooLarge',
          `The file has ${sizeBytes} bytes; maxSizeBytes is ${maxSizeBytes}.`,
        );
      }
      return text;
    },
  };
}
