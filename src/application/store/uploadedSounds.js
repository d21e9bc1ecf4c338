import * as v from 'valibot';
import { resetMissingReferences } from '../../domain/references';
import { uploadedSoundSchema } from '../../domain/schemas';

export function createUploadedSoundActions(set) {
  return {
    addUploadedSound(fields) {
      const sound = v.parse(uploadedSoundSchema, fields);
      set(({ uploadedSounds }) => ({
        uploadedSounds: [...uploadedSounds, sound],
      }));
    },

    removeUploadedSound(soundId) {
      set(state => {
        const uploadedSounds = state.uploadedSounds.filter(
          ({ id }) => id !== soundId,
        );
        return {
          uploadedSounds,
          ...resetMissingReferences(state, { ...state, uploadedSounds }),
        };
      });
    },
  };
}
