import { NativeModules } from 'react-native';

const { ThrumVibrator } = NativeModules;

export const vibrator = {
  /** Replaces the current vibration and resolves when the new one starts. */
  vibrate: segments => ThrumVibrator.vibrate(segments),

  cancel: () => ThrumVibrator.cancel(),
};
