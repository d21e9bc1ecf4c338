import { findEarliestDeadline } from '../../domain/deadlines';
import { getEffectiveState } from '../../domain/premium';
import { upsertRecord } from '../../domain/records';
import {
  canRepeat,
  createRepeat,
  createRepeatAlert,
  MAX_PENDING_REPEAT_COUNT,
} from '../../domain/repeats';

/** Repeats an alert until its count is reached or its notification is dismissed. */
export function startRepeats(context) {
  const { adapters, store, dispatcher, scheduler, deliverAlert } = context;
  const { clock } = adapters;
  const getState = () => getEffectiveState(store.getState());
  // Due repeats that still wait for the playback queue or the watch.
  const controllersByRepeat = new Map();

  function retainRepeats(predicate) {
    controllersByRepeat.forEach((controller, repeat) => {
      if (!predicate(repeat)) {
        controller.abort();
      }
    });
    const { repeats } = store.getState();
    if (!repeats.every(predicate)) {
      store.setState({ repeats: repeats.filter(predicate) });
    }
  }

  function isRepeatable({ packageName }) {
    return canRepeat(getState(), packageName, clock.getTime());
  }

  function scheduleRepeat(alert, { key, remainingCount }) {
    const now = clock.getTime();
    const repeat = createRepeat(getState(), alert, {
      key,
      now,
      remainingCount,
    });
    store.setState(({ repeats }) => ({
      repeats: upsertRecord(repeats, 'key', repeat)
        .filter(pending => pending.remainingCount > 0)
        .slice(-MAX_PENDING_REPEAT_COUNT),
    }));
  }

  async function playRepeat(repeat) {
    const alert = createRepeatAlert(getState(), repeat, clock.getTime());
    scheduleRepeat(alert, {
      key: repeat.key,
      remainingCount: repeat.remainingCount - 1,
    });
    const controller = new AbortController();
    controllersByRepeat.set(repeat, controller);
    try {
      const { playbackEnd } = await deliverAlert({
        ...alert,
        repeatSignal: controller.signal,
      });
      await playbackEnd;
    } finally {
      controllersByRepeat.delete(repeat);
    }
  }

  function playDueRepeats() {
    retainRepeats(isRepeatable);
    const dueRepeats = store
      .getState()
      .repeats.filter(({ dueTime }) => dueTime <= clock.getTime());
    return Promise.all(dueRepeats.map(playRepeat));
  }

  scheduler.addTask({
    getDeadline: ({ repeats }) =>
      findEarliestDeadline(repeats.map(({ dueTime }) => dueTime)),
    run: playDueRepeats,
  });
  dispatcher.addStateHandler(
    state => [
      state.mute,
      state.isAccessGranted,
      state.appRules,
      state.entitlement,
    ],
    () => retainRepeats(isRepeatable),
  );
  dispatcher.addEventHandler(['notificationRemoved'], ({ key }) =>
    retainRepeats(repeat => repeat.key !== key),
  );
  dispatcher.addEventHandler(['listenerConnected'], ({ activeNotifications }) =>
    retainRepeats(repeat =>
      activeNotifications.some(({ key }) => key === repeat.key),
    ),
  );

  return {
    restartRepeats(alert, key) {
      if (isRepeatable(alert)) {
        scheduleRepeat(alert, { key });
      }
    },
  };
}
