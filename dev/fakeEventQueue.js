import { createListenerSet } from './createListenerSet';
import { createNativeBridge } from './createNativeBridge';

const QUEUE_CAPACITY = 2000;

export function createFakeEventQueue({ getMonotonicTime }) {
  const listeners = createListenerSet();
  const bridge = createNativeBridge();
  const queuedEvents = [];
  let nextEventId = 1;

  function dropOldestPost() {
    const postIndex = queuedEvents.findIndex(
      event => event.type === 'notificationPosted',
    );
    const [droppedEvent] = queuedEvents.splice(Math.max(postIndex, 0), 1);
    eventQueue.pendingEventIds.delete(droppedEvent.id);
  }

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
      if (queuedEvents.length >= QUEUE_CAPACITY) {
        dropOldestPost();
      }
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
