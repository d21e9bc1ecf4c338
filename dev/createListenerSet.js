export function createListenerSet() {
  const listeners = new Set();

  return {
    /** Returns the unsubscribe function of `listener`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    notifyListeners(...listenerArguments) {
      [...listeners].forEach(listener => listener(...listenerArguments));
    },

    hasListeners: () => listeners.size > 0,

    removeListeners: () => listeners.clear(),
  };
}
