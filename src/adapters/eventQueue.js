import { DeviceEventEmitter, NativeModules } from 'react-native';

const { ThrumEventQueue } = NativeModules;

/** The queue of native events. docs/native-events.md lists their types and fields. */
export const eventQueue = {
  /** Calls `listener`, with no argument, after an event is appended. */
  subscribe(listener) {
    DeviceEventEmitter.addListener('ThrumEventsAvailable', listener);
  },

  /** Removes the queued events and resolves to them, oldest first. */
  drainEvents: () => ThrumEventQueue.drainEvents(),

  /** Releases the wake lock and the broadcast that event `id` holds. */
  completeEvent: id => ThrumEventQueue.completeEvent(id),
};
