import { createAudioChannel } from './createAudioChannel';

const BUILT_IN_SOUND_DURATION_MS = 1500;

export function createFakeSoundPlayer({ clock }) {
  const audioChannel = createAudioChannel(clock);

  const soundPlayer = {
    playedSoundIds: [],

    async play(sound) {
      soundPlayer.playedSoundIds.push(sound.id);
      await audioChannel.startPlayback(
        sound.durationMs ?? BUILT_IN_SOUND_DURATION_MS,
      );
    },

    stop: audioChannel.stopPlayback,

    isPlaying: audioChannel.isPlaying,

    handleProcessDeath: audioChannel.dropPlayback,
  };
  return soundPlayer;
}
