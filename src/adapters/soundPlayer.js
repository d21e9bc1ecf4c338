import { NativeModules } from 'react-native';

const { ThrumSoundPlayer } = NativeModules;

/** Plays previews on the phone, one at a time. */
export const soundPlayer = {
  /** Resolves when `sound` ends, is stopped or is replaced. */
  play: sound =>
    sound.builtIn
      ? ThrumSoundPlayer.playBuiltIn(sound.id)
      : ThrumSoundPlayer.playFile(sound.uri),

  stop: () => ThrumSoundPlayer.stop(),
};
