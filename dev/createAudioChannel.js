/** Models an audio output that plays one item at a time on the virtual `clock`. */
export function createAudioChannel(clock) {
  let playback = null;

  function stopPlayback() {
    playback?.cancelTimer();
    playback?.resolve();
    playback = null;
  }

  return {
    /** Resolves after `durationMs`, or earlier when stopped or replaced. */
    startPlayback(durationMs) {
      stopPlayback();
      return new Promise(resolve => {
        const cancelTimer = clock.startTimer(durationMs, stopPlayback);
        playback = { resolve, cancelTimer };
      });
    },

    stopPlayback,

    /** Ends the playback and leaves its promise pending. */
    dropPlayback() {
      playback?.cancelTimer();
      playback = null;
    },

    isPlaying: () => playback !== null,
  };
}
