import * as v from 'valibot';
import { upsertRecord } from '../../domain/records';
import { customPatternSchema } from '../../domain/schemas';
import { addReferenceResets } from './referenceResets';

export function createCustomPatternActions(set, { idGenerator }) {
  return {
    /** Adds a pattern, or replaces the one with `id`. Returns its id. */
    saveCustomPattern({ id = idGenerator.createUuid(), name, segments }) {
      const pattern = v.parse(customPatternSchema, { id, name, segments });
      set(({ customPatterns }) => ({
        customPatterns: upsertRecord(customPatterns, 'id', pattern),
      }));
      return id;
    },

    deleteCustomPattern(patternId) {
      set(state =>
        addReferenceResets(state, {
          customPatterns: state.customPatterns.filter(
            ({ id }) => id !== patternId,
          ),
        }),
      );
    },
  };
}
