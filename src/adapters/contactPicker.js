import { NativeModules } from 'react-native';

const { ThrumContactPicker } = NativeModules;

export const contactPicker = {
  /** Resolves to `{ contactKey, displayName, phoneNumber }`, or null when cancelled. */
  pickContact: () => ThrumContactPicker.pickContact(),
};
