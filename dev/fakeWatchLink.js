import { createNativeBridge } from './createNativeBridge';
import { flushMicrotasks } from './flushMicrotasks';

export function createFakeWatchLink({ clock, eventQueue, systemUi }) {
  const bridge = createNativeBridge();

  function assertConnectionState(...expectedStates) {
    if (!expectedStates.includes(watchLink.connectionState)) {
      throw new Error(
        `No watch is reachable: connectionState is ${watchLink.connectionState}.`,
      );
    }
  }

  function waitForDelivery() {
    return watchLink.replyDelayMs > 0
      ? new Promise(resolve =>
          clock.startTimer(watchLink.replyDelayMs, resolve),
        )
      : bridge.waitForDispatch();
  }

  function handleVibrateMessage(message, watchTime) {
    if (watchTime >= message.expiresAt) {
      return { result: 'expired' };
    }
    if (message.respectSleepMode && watchLink.isSleepModeActive) {
      return { result: 'sleepMode' };
    }
    watchLink.playedMessages.push(message);
    return {
      result: 'ok',
      soundError: message.soundId ? watchLink.soundError : null,
    };
  }

  function handleMessage(message, watchTime) {
    switch (message.type) {
      case 'vibrate':
        return handleVibrateMessage(message, watchTime);
      case 'status':
        return { result: 'ok', ...watchLink.status };
      case 'stop':
        return { result: 'ok' };
      default:
        throw new Error(`Unknown watch message type "${message.type}".`);
    }
  }

  async function sendRequest(message) {
    assertConnectionState('connected');
    await waitForDelivery();
    assertConnectionState('connected');
    watchLink.sentMessages.push(message);
    const watchTime = clock.getTime() + watchLink.clockOffsetMs;
    return { ...handleMessage(message, watchTime), watchTime };
  }

  const watchLink = {
    connectionState: 'notPaired',
    status: { charging: false, docked: false, screenOn: false },
    /** Every message that reached the watch, status requests included. */
    sentMessages: [],
    /** The `vibrate` messages that the watch played. */
    playedMessages: [],
    /** How long a message takes to reach the watch. */
    replyDelayMs: 0,
    /** Watch time minus phone time. */
    clockOffsetMs: 0,
    isSleepModeActive: false,
    /** Null, `soundMissing`, `soundBlocked` or `noSpeaker`. */
    soundError: null,
    disconnectAlert: null,
    sounds: new Map(),
    activationCount: 0,

    refreshConnectionState() {
      eventQueue.enqueueEvent({
        type: 'watchStatus',
        connectionState: watchLink.connectionState,
      });
    },

    send: sendRequest,

    requestStatus: () => sendRequest({ type: 'status' }),

    async putDisconnectAlert(config) {
      watchLink.disconnectAlert = config;
    },

    async putSound(soundId, uri) {
      watchLink.sounds.set(soundId, uri);
    },

    async deleteSound(soundId) {
      watchLink.sounds.delete(soundId);
    },

    async openStore() {
      assertConnectionState('connected', 'companionAppMissing');
      systemUi.openScreen('watchStore');
    },

    async activateCompanionApp() {
      assertConnectionState('connected', 'companionAppMissing');
      watchLink.activationCount += 1;
    },

    async setConnectionState(connectionState) {
      watchLink.connectionState = connectionState;
      watchLink.refreshConnectionState();
      await flushMicrotasks();
    },

    setStatus(statusFields) {
      watchLink.status = { ...watchLink.status, ...statusFields };
    },

    handleProcessDeath: bridge.dropPendingCalls,
  };
  return watchLink;
}
