import { NativeModules } from 'react-native';

const { ThrumWatchLink } = NativeModules;

async function sendRequest(message) {
  return JSON.parse(await ThrumWatchLink.sendRequest(JSON.stringify(message)));
}

/** docs/watch.md describes the messages, the replies and the disconnect alert. */
export const watchLink = {
  /** Queues a `watchStatus` event with the current connection state. Returns nothing. */
  refreshConnectionState: () => ThrumWatchLink.refreshConnectionState(),

  /**
   * Sends a `vibrate` or `stop` message to every reachable watch. Resolves to the
   * first reply whose `result` is `ok`, else to the last reply. Rejects when no
   * watch is reachable. It has no timeout.
   */
  send: sendRequest,

  /** Resolves to `{ result, watchTime, charging, docked, screenOn }`; rejects like `send`. */
  requestStatus: () => sendRequest({ type: 'status' }),

  /** Stores what the watch needs to raise the disconnect alert by itself. */
  putDisconnectAlert: config =>
    ThrumWatchLink.putDisconnectAlert(JSON.stringify(config)),

  /** Stores the file at `uri` as a new revision of the asset that every watch receives. */
  putSound: (soundId, uri) => ThrumWatchLink.putSound(soundId, uri),

  deleteSound: soundId => ThrumWatchLink.deleteSound(soundId),

  /** Opens Thrum's store page on the watch. Rejects when no watch is connected. */
  openStore: () => ThrumWatchLink.openStore(),

  /** Starts the companion app once, which takes it out of Android's stopped state. */
  activateCompanionApp: () => ThrumWatchLink.activateCompanionApp(),
};
