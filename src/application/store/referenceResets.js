import { resetMissingReferences } from '../../domain/references';

/** Returns `libraryChanges` with a reset of each reference to a pattern or sound that they remove. */
export function addReferenceResets(state, libraryChanges) {
  // An unread slice looks empty, so the references to its records would be lost too.
  if (state.hasStorageReadError) {
    return libraryChanges;
  }
  return {
    ...libraryChanges,
    ...resetMissingReferences(state, { ...state, ...libraryChanges }),
  };
}
