import { NativeModules } from 'react-native';

const { ThrumPowerSettings } = NativeModules;

export const powerSettings = {
  /** Resolves to `{ canScheduleExactAlarms, isBatteryRestricted }`. */
  getStatus: () => ThrumPowerSettings.getStatus(),

  /** Resolves once the system screen is open. */
  openExactAlarmSettings: () => ThrumPowerSettings.openExactAlarmSettings(),

  /** Resolves once the system screen is open. */
  openBatterySettings: () => ThrumPowerSettings.openBatterySettings(),
};
