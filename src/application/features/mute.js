import { isMuted } from '../../domain/mute';

/** Stops playback and speech when mute turns on, and ends a timed mute. */
export function startMute(context, { speech }) {
  const { adapters, store, dispatcher, scheduler, playbackQueue } = context;

  function stopOutputIfMuted() {
    if (isMuted(store.getState().mute, adapters.clock.getTime())) {
      playbackQueue.stopPlayback();
      speech.stopSpeech();
    }
  }

  dispatcher.addStateHandler(state => [state.mute], stopOutputIfMuted);
  scheduler.addTask({
    getDeadline: state => state.mute.until,
    run: store.getState().unmuteAlerts,
  });
}
