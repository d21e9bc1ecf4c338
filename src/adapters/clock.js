import { NativeModules } from 'react-native';

const { ThrumClock } = NativeModules;

export const clock = {
  /** Returns wall-clock time in epoch milliseconds. */
  getTime: () => Date.now(),

  /** Returns milliseconds since boot. Unlike `performance.now()`, it counts deep sleep. */
  getMonotonicTime: () => ThrumClock.getMonotonicTime(),

  /** Resolves after `durationMs`, holding a wake lock until shortly afterwards. */
  sleep: durationMs => ThrumClock.sleep(durationMs),

  /** Replaces the single alarm, which queues `alarmFired` at epoch time `timeMs`. */
  setAlarm: timeMs => ThrumClock.setAlarm(timeMs),

  cancelAlarm: () => ThrumClock.cancelAlarm(),
};
