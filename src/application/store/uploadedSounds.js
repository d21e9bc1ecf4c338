import * as v from 'valibot';
import { uploadedSoundSchema } from '../../domain/schemas';
import { addReferenceResets } from './referenceResets';

export function createUploadedSoundActions(set) {
  return {
    addUploadedSound(fields) {
      const sound = v.parse(uploadedSoundSchema, fields);
      set(({ uploadedSounds }) => ({
        uploadedSounds: [...uploadedSounds, sound],
      }));
    },

    removeUploadedSound(soundId) {
      set(state =>
        addReferenceResets(state, {
          uploadedSounds: state.uploadedSounds.filter(
            ({ id }) => id !== soundId,
          ),
        }),
      );
    },
  };
}
