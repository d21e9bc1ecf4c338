import { createListenerSet } from './createListenerSet';
import { flushMicrotasks } from './flushMicrotasks';

export function createFakeAppLifecycle() {
  const resumeListeners = createListenerSet();
  const urlListeners = createListenerSet();

  const appLifecycle = {
    initialUrl: null,

    subscribeToResume: resumeListeners.subscribe,

    getInitialUrl: async () => appLifecycle.initialUrl,

    subscribeToUrls: urlListeners.subscribe,

    async resumeApp() {
      resumeListeners.notifyListeners();
      await flushMicrotasks();
    },

    async openUrl(url) {
      urlListeners.notifyListeners(url);
      await flushMicrotasks();
    },

    handleProcessDeath() {
      resumeListeners.removeListeners();
      urlListeners.removeListeners();
    },
  };
  return appLifecycle;
}
