import { parseNativeEvent } from '../domain/nativeEvent';

/**
 * Calls the features' handlers for native events, for the internal events
 * `runtimeStarted` and `appResumed`, and for state changes. Handlers start in
 * registration order and never wait for each other; an error fails only its handler.
 */
export function createDispatcher({ adapters, store, persistence }) {
  const { eventQueue, appLifecycle, logger } = adapters;
  const handlersByType = new Map();
  const stateHandlers = [];

  async function runLoggingErrors(description, task) {
    try {
      await task();
    } catch (error) {
      logger.logError(`${description} failed`, error);
    }
  }

  function addEventHandler(types, handler) {
    for (const type of types) {
      handlersByType.set(type, [...(handlersByType.get(type) ?? []), handler]);
    }
  }

  /** Calls `handler` once started, and whenever an element of `selectValues(state)` changes. */
  function addStateHandler(selectValues, handler) {
    stateHandlers.push({ selectValues, handler });
    addEventHandler(['runtimeStarted'], handler);
  }

  function subscribeToState({ selectValues, handler }) {
    let values = selectValues(store.getState());
    store.subscribe(() => {
      const previousValues = values;
      values = selectValues(store.getState());
      if (values.some((value, index) => value !== previousValues[index])) {
        runLoggingErrors('Handling a state change', handler);
      }
    });
  }

  async function dispatchEvent(event) {
    const handlers = handlersByType.get(event.type) ?? [];
    await Promise.all(
      handlers.map(handler =>
        runLoggingErrors(`Handling ${event.type}`, () => handler(event)),
      ),
    );
    await persistence.flushChanges();
  }

  async function dispatchNativeEvent(event) {
    try {
      await dispatchEvent(parseNativeEvent(event));
    } finally {
      eventQueue.completeEvent(event.id);
    }
  }

  function drainEventQueue() {
    return runLoggingErrors('Draining the event queue', async () => {
      // Without this retry, an unread rule would lose the events that follow.
      if (store.getState().hasStorageReadError) {
        await persistence.flushChanges();
      }
      for (const event of await eventQueue.drainEvents()) {
        runLoggingErrors('Dispatching a native event', () =>
          dispatchNativeEvent(event),
        );
      }
    });
  }

  /** Subscribes before it drains, so no event is missed, and starts queued alerts first. */
  async function startDispatching() {
    stateHandlers.forEach(subscribeToState);
    eventQueue.subscribe(drainEventQueue);
    await drainEventQueue();
    dispatchEvent({ type: 'runtimeStarted' });
    appLifecycle.subscribeToResume(() => dispatchEvent({ type: 'appResumed' }));
  }

  return { addEventHandler, addStateHandler, startDispatching };
}
