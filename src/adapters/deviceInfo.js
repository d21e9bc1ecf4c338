import { NativeModules } from 'react-native';

const { ThrumDeviceInfo } = NativeModules;

/** Every method is synchronous. */
export const deviceInfo = {
  /** Returns the phone's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => ThrumDeviceInfo.getLanguageTags().split(','),

  is24HourFormat: () => ThrumDeviceInfo.is24HourFormat(),

  getAppVersion: () => ThrumDeviceInfo.getAppVersion(),
};
