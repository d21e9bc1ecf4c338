export function createFakeLogger() {
  const logger = {
    errors: [],

    logError(message, error) {
      logger.errors.push({ message, error });
    },
  };
  return logger;
}
