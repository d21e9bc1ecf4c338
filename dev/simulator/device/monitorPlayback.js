import { createStore } from 'zustand';
import { createSpeaker } from './createSpeaker';

const MAX_PLAYBACK_COUNT = 6;

/**
 * Wraps the output methods of `adapters` so that sounds are audible. Returns a store
 * of `{ id, time, deviceName, segments, soundId?, spokenText? }`, newest first.
 */
export function monitorPlayback({
  clock,
  soundPlayer,
  speechEngine,
  vibrator,
  watchLink,
}) {
  const playbackStore = createStore(() => ({ playbacks: [] }));
  const phoneSpeaker = createSpeaker();
  const watchSpeaker = createSpeaker();
  const { vibrate } = vibrator;
  const { send } = watchLink;
  const { play, stop } = soundPlayer;
  const { speak } = speechEngine;
  let nextPlaybackId = 1;

  function recordPlayback(fields) {
    const playback = {
      id: nextPlaybackId++,
      time: clock.getTime(),
      segments: [],
      ...fields,
    };
    playbackStore.setState(({ playbacks }) => ({
      playbacks: [playback, ...playbacks].slice(0, MAX_PLAYBACK_COUNT),
    }));
  }

  vibrator.vibrate = async segments => {
    await vibrate(segments);
    recordPlayback({ deviceName: 'Phone', segments });
  };

  watchLink.send = async message => {
    const reply = await send(message);
    const { type, segments, soundId, volume } = message;
    if (type === 'stop') {
      watchSpeaker.stopSound();
    } else if (reply.result === 'ok') {
      recordPlayback({ deviceName: 'Watch', segments, soundId });
      if (soundId) {
        watchSpeaker.playSound(soundId, volume);
      }
    }
    return reply;
  };

  soundPlayer.play = sound => {
    recordPlayback({ deviceName: 'Phone', soundId: sound.id });
    phoneSpeaker.playSound(sound.id);
    return play(sound);
  };

  soundPlayer.stop = () => {
    phoneSpeaker.stopSound();
    stop();
  };

  speechEngine.speak = (text, rate) => {
    if (speechEngine.isEngineInstalled) {
      recordPlayback({ deviceName: 'Phone', spokenText: text });
    }
    return speak(text, rate);
  };

  return playbackStore;
}
