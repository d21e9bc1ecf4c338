import { createListenerSet } from './createListenerSet';
import { flushMicrotasks } from './flushMicrotasks';

export function createFakeShakeDetector() {
  const listeners = createListenerSet();

  return {
    subscribe: listeners.subscribe,

    isRunning: listeners.hasListeners,

    async emitShake() {
      listeners.notifyListeners();
      await flushMicrotasks();
    },

    handleProcessDeath: listeners.removeListeners,
  };
}
