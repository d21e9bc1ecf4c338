export const logger = {
  /** Writes to logcat. Callers never pass notification titles or texts. */
  logError: (message, error) => console.error(message, error),
};
