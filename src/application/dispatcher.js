import { shallow } from 'zustand/vanilla/shallow';
import { parseNativeEvent } from '../domain/nativeEvent';

/**
 * Calls the features' handlers for native events, for the internal events
 * `runtimeStarted` and `appResumed`, and for state changes. Handlers start in
 * registration order and never wait for each other; an error fails only its handler.
 */
export function createDispatcher({ adapters, store, persistence }) {
  const { eventQueue, appLifecycle, logger } = adapters;
  const handlersByType = new Map();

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

  /** Calls `handler` once started, and whenever `selectValue(state)` changes shallowly. */
  function addStateHandler(selectValue, handler) {
    addEventHandler(['runtimeStarted'], () => {
      let selectedValue = selectValue(store.getState());
      store.subscribe(() => {
        const previousValue = selectedValue;
        selectedValue = selectValue(store.getState());
        if (!shallow(selectedValue, previousValue)) {
          runLoggingErrors('Handling a state change', handler);
        }
      });
      return handler();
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
      for (const event of await eventQueue.drainEvents()) {
        runLoggingErrors('Dispatching a native event', () =>
          dispatchNativeEvent(event),
        );
      }
    });
  }

  /** Subscribes before it drains, so no event is missed, and starts queued alerts first. */
  async function startDispatching() {
    eventQueue.subscribe(drainEventQueue);
    await drainEventQueue();
    dispatchEvent({ type: 'runtimeStarted' });
    appLifecycle.subscribeToResume(() => dispatchEvent({ type: 'appResumed' }));
  }

  return { addEventHandler, addStateHandler, startDispatching };
}
