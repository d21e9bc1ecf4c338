import { flushMicrotasks } from './flushMicrotasks';

export function createFakeAutomationSender({ eventQueue }) {
  return {
    async sendBroadcast(action, extras = {}) {
      const stringEntries = Object.entries(extras)
        .filter(([, value]) => value !== null && value !== undefined)
        .map(([name, value]) => [name, String(value)]);
      eventQueue.enqueueEvent({
        type: 'automationCommand',
        action,
        extras: Object.fromEntries(stringEntries),
      });
      await flushMicrotasks();
    },
  };
}
