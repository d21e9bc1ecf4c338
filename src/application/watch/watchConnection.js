import { createAlert } from '../../domain/alert';
import { getEffectiveState } from '../../domain/premium';

/** Follows the connection state and raises the phone's disconnect alert. */
export function startWatchConnection({
  adapters,
  store,
  dispatcher,
  deliverAlert,
}) {
  const { watchLink } = adapters;

  async function raiseDisconnectAlert() {
    const state = getEffectiveState(store.getState());
    const { disconnectAlert, disconnectPatternId: patternId } = state.settings;
    if (disconnectAlert) {
      const { playbackEnd } = await deliverAlert(
        createAlert(state, {
          source: 'disconnect',
          patternId,
          target: 'phone',
        }),
      );
      await playbackEnd;
    }
  }

  // The previous state is stored, so a restart neither repeats nor invents a disconnection.
  async function handleWatchStatus({ connectionState }) {
    const previousState = store.getState().watch.connectionState;
    if (connectionState === previousState) {
      return;
    }
    store.setState({ watch: { connectionState } });
    if (previousState === 'connected' && connectionState === 'disconnected') {
      await raiseDisconnectAlert();
    }
    if (previousState !== 'disconnected' && connectionState === 'connected') {
      await watchLink.activateCompanionApp();
    }
  }

  const refreshConnectionState = () => watchLink.refreshConnectionState();

  dispatcher.addEventHandler(['watchStatus'], handleWatchStatus);
  dispatcher.addEventHandler(
    ['runtimeStarted', 'appResumed'],
    refreshConnectionState,
  );

  /** Resolves to whether a watch could be reached. */
  function openStore() {
    return watchLink.openStore().then(
      () => true,
      () => false,
    );
  }

  return { refreshConnectionState, openStore };
}
