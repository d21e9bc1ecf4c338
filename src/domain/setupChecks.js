import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { MIN_ALARM_WAIT_MS } from './deadlines';

export function repeatsWithAlarm({ enabled, repeatCount, repeatIntervalSec }) {
  return (
    enabled &&
    repeatCount > 0 &&
    secondsToMilliseconds(repeatIntervalSec) >= MIN_ALARM_WAIT_MS
  );
}

/** Returns `{ id, device, isPassing }` for each check that applies to the effective `state`. */
export function listSetupChecks(state) {
  const { isAccessGranted, isListenerConnected, power, chime, appRules } =
    state;
  const { connectionState } = state.watch;
  const hasWatch = connectionState !== 'notPaired';
  return [
    {
      id: 'access',
      device: 'phone',
      applies: true,
      isPassing: isAccessGranted,
    },
    {
      id: 'listener',
      device: 'phone',
      applies: isAccessGranted,
      isPassing: isListenerConnected,
    },
    {
      id: 'exactAlarms',
      device: 'phone',
      applies: chime.enabled || appRules.some(repeatsWithAlarm),
      isPassing: power.canScheduleExactAlarms,
    },
    {
      id: 'battery',
      device: 'phone',
      applies: true,
      isPassing: !power.isBatteryRestricted,
    },
    {
      id: 'watchConnection',
      device: 'watch',
      applies: hasWatch,
      isPassing: connectionState !== 'disconnected',
    },
    {
      id: 'companionApp',
      device: 'watch',
      applies: hasWatch,
      isPassing: connectionState !== 'companionAppMissing',
    },
  ].filter(check => check.applies);
}
