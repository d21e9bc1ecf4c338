import { createHistoryEvent, MAX_HISTORY_LENGTH } from '../../domain/history';

export function createHistoryActions(set, { clock, idGenerator }) {
  return {
    logAlert(alert) {
      const event = createHistoryEvent(alert, {
        id: idGenerator.createUuid(),
        at: clock.getTime(),
      });
      set(({ history }) => ({
        history: [event].concat(history.slice(0, MAX_HISTORY_LENGTH - 1)),
      }));
    },

    clearHistory() {
      set({ history: [] });
    },
  };
}
