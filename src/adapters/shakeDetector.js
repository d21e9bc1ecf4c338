import { DeviceEventEmitter, NativeModules } from 'react-native';

const { ThrumShakeDetector } = NativeModules;

export const shakeDetector = {
  /** Starts the accelerometer and calls `listener` once per shake. Returns its stop function. */
  subscribe(listener) {
    const subscription = DeviceEventEmitter.addListener('ThrumShake', listener);
    ThrumShakeDetector.start();
    return () => {
      ThrumShakeDetector.stop();
      subscription.remove();
    };
  },
};
