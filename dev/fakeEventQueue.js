import { createListenerSet } from './createListenerSet';
import { createNativeBridge } from './createNativeBridge';

/** Unlike the native queue, this one has no capacity. EventBufferTest.kt covers overflow. */
export function createFakeEventQueue({ getMonotonicTime }) {
  const listeners = createListenerSet();
  const bridge = createNativeBridge();
  const queuedEvents = [];
  let nextEventId = 1;

  const eventQueue = {
    /** The ids of events that are queued or drained, and not completed. */
    pendingEventIds: new Set(),

    subscribe(listener) {
      listeners.subscribe(listener);
    },

    async drainEvents() {
      const drainedEvents = queuedEvents.splice(0);
      await bridge.waitForDispatch();
      return drainedEvents;
    },

    completeEvent(id) {
      eventQueue.pendingEventIds.delete(id);
    },

    enqueueEvent(event) {
      const id = nextEventId++;
      queuedEvents.push({ ...event, id, monotonicTime: getMonotonicTime() });
      eventQueue.pendingEventIds.add(id);
      listeners.notifyListeners();
    },

    /** Keeps the undrained events: they stand for those that start the next process. */
    handleProcessDeath() {
      listeners.removeListeners();
      bridge.dropPendingCalls();
      eventQueue.pendingEventIds.clear();
      queuedEvents.forEach(event => eventQueue.pendingEventIds.add(event.id));
    },
  };
  return eventQueue;
}
