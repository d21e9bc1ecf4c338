import { flushMicrotasks } from '../../dev/flushMicrotasks';
import { restartTestRuntime, startTestRuntime } from '../startTestRuntime';
import { readStoredSlice } from './adapterControls';

export const MAX_MESSAGE_COUNT = 60;
export const PRIVATE_TEXT = 'private';

const SAME_KEY_WINDOW_MS = 2000;
const MAX_MISSED_POST_AGE_MS = 60000;

export const CHAT_RULES = [
  { target: 'phone' },
  { target: 'watch' },
  { target: 'phoneWhenDisconnected' },
  { target: 'phoneWhenDisconnected', repeatCount: 2, repeatIntervalSec: 5 },
].map((fields, index) => ({
  packageName: `com.example.chat${index}`,
  enabled: true,
  patternId: 'tap',
  ...fields,
}));

// Each message has its own sender and pattern, which identify it in History and in playback.
const SENDERS = Array.from({ length: MAX_MESSAGE_COUNT }, (_, index) => ({
  id: `sender${index}`,
  segments: [0, 500 + index],
}));

function startRuntimeWithSenders(settings) {
  return startTestRuntime({
    premium: true,
    connectionState: 'connected',
    settings,
    appRules: CHAT_RULES,
    customPatterns: SENDERS.map(sender => ({ ...sender, name: sender.id })),
    contactRules: SENDERS.map(({ id }) => ({
      id,
      contactKey: id,
      displayName: id,
      patternId: id,
    })),
  });
}

/** Records what the fakes do not: playback while muted, failed writes and open watch requests. */
function monitorAdapters(simulation) {
  const { clock, storage, vibrator, watchLink } = simulation.adapters;
  const { setMany } = storage;
  const { vibrate } = vibrator;
  const { send } = watchLink;

  function recordPlaybackStart() {
    if (clock.getTime() < simulation.expected.muteEndTime) {
      simulation.mutedPlaybackCount += 1;
    }
  }

  storage.setMany = valuesByKey => {
    simulation.writtenTexts.push(...Object.values(valuesByKey));
    return setMany(valuesByKey);
  };
  vibrator.vibrate = segments => {
    recordPlaybackStart();
    return vibrate(segments);
  };
  watchLink.send = message => {
    if (message.type === 'vibrate') {
      recordPlaybackStart();
      simulation.lastDeliveryTime = Math.max(
        simulation.lastDeliveryTime,
        clock.getMonotonicTime() + watchLink.replyDelayMs,
      );
    }
    return send(message);
  };
}

/** Starts a runtime beside a model of what its user expects. */
export async function startSimulation(settings) {
  const { adapters, store } = await startRuntimeWithSenders(settings);
  const expected = { muteEndTime: 0, appRules: CHAT_RULES };
  const simulation = {
    adapters,
    store,
    expected,
    /** `expected` as of the last completed write. */
    saved: expected,
    messages: [],
    lastPostTimes: new Map(),
    lastDeliveryTime: 0,
    mutedPlaybackCount: 0,
    writtenTexts: [],
  };
  monitorAdapters(simulation);
  return simulation;
}

function postNotification({ adapters, lastPostTimes }, notification) {
  lastPostTimes.set(notification.key, adapters.clock.getMonotonicTime());
  return adapters.notificationListener.postNotification(notification);
}

/** Returns whether a listener that connects now receives `notification` as a missed post. */
function isRedelivered({ clock, notificationListener }, notification) {
  const active = notificationListener.activeNotifications.get(notification.key);
  return (
    active?.eventTime === notification.eventTime &&
    clock.getTime() - active.postedAt <= MAX_MISSED_POST_AGE_MS
  );
}

function applyProcessDeath({ adapters, store, messages }) {
  const storedHistory = readStoredSlice(adapters, 'history');
  for (const message of messages) {
    const countEvents = history =>
      history.filter(({ contactKey }) => contactKey === message.sender.id)
        .length;
    const storedCount = countEvents(storedHistory);
    if (storedCount < countEvents(store.getState().history)) {
      message.hasLostWrite = true;
    }
    if (storedCount === 0 && !isRedelivered(adapters, message.notification)) {
      message.mustAlert = false;
    }
  }
}

const STEP_HANDLERS = {
  postMessage(simulation, packageName) {
    const { adapters, messages, lastPostTimes } = simulation;
    const sender = SENDERS[messages.length];
    const timestamp = messages.length + 1;
    const notification = {
      packageName,
      key: packageName,
      title: `${PRIVATE_TEXT} title`,
      text: `${PRIVATE_TEXT} text`,
      eventTime: timestamp,
      messages: [{ timestamp, senderName: sender.id }],
    };
    const elapsedMs =
      adapters.clock.getMonotonicTime() - (lastPostTimes.get(packageName) ?? 0);
    const mustAlert = elapsedMs >= SAME_KEY_WINDOW_MS;
    messages.push({ sender, notification, mustAlert, hasLostWrite: false });
    return postNotification(simulation, notification);
  },

  async repostMessage(simulation, packageName) {
    const message = simulation.messages.findLast(
      ({ notification }) => notification.packageName === packageName,
    );
    if (message !== undefined) {
      await postNotification(simulation, message.notification);
    }
  },

  removeMessage: ({ adapters }, key) =>
    adapters.notificationListener.removeNotification(key),

  muteAlerts(simulation, durationMin) {
    const { adapters, store, expected } = simulation;
    const muteEndTime =
      adapters.clock.getTime() + (durationMin ?? Infinity) * 60000;
    simulation.expected = { ...expected, muteEndTime };
    store.getState().muteAlerts({ durationMin });
  },

  unmuteAlerts(simulation) {
    simulation.expected = { ...simulation.expected, muteEndTime: 0 };
    simulation.store.getState().unmuteAlerts();
  },

  addRule(simulation, patternId) {
    const { store, expected } = simulation;
    const app = {
      packageName: `com.example.app${expected.appRules.length}`,
      label: 'App',
    };
    const appRules = [...expected.appRules, { ...app, patternId }];
    simulation.expected = { ...expected, appRules };
    store.getState().updateAppRule(app, { patternId });
  },

  setConnectionState: ({ adapters }, connectionState) =>
    adapters.watchLink.setConnectionState(connectionState),

  configureWatch: ({ adapters }, watchLinkFields) =>
    Object.assign(adapters.watchLink, watchLinkFields),

  setWriteFailure({ adapters }, failsWrites) {
    adapters.storage.failsWrites = failsWrites;
  },

  advanceTime: ({ adapters }, durationMs) =>
    adapters.clock.advanceTime(durationMs),

  async shiftClock(simulation, offsetMs) {
    const { clock } = simulation.adapters;
    // The fake watch shares this clock, and no request can expire on a clock that goes back.
    while (
      offsetMs < 0 &&
      clock.getMonotonicTime() < simulation.lastDeliveryTime
    ) {
      await clock.advanceTime(1000);
    }
    await clock.setTime(clock.getTime() + offsetMs);
  },

  async restartProcess(simulation) {
    const { adapters, lastPostTimes } = simulation;
    applyProcessDeath(simulation);
    simulation.expected = simulation.saved;
    simulation.store = (await restartTestRuntime(adapters)).store;
    for (const key of adapters.notificationListener.activeNotifications.keys()) {
      lastPostTimes.set(key, adapters.clock.getMonotonicTime());
    }
    await adapters.notificationListener.connectListener();
  },
};

export async function runStep(simulation, [stepName, argument]) {
  await STEP_HANDLERS[stepName](simulation, argument);
  await flushMicrotasks();
  // A mute that has ended does not return when the clock goes back.
  if (simulation.adapters.clock.getTime() >= simulation.expected.muteEndTime) {
    simulation.expected = { ...simulation.expected, muteEndTime: 0 };
  }
  if (!simulation.store.getState().hasStorageWriteError) {
    simulation.saved = simulation.expected;
  }
}
