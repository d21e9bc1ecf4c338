import { daysInWeek } from 'date-fns/constants';
import { getPattern } from './patterns';
import { listQuietIntervals } from './quietHours';

/** Returns the `vibrate` message for `alert`, without `requestId` and `expiresAt`. */
export function createVibrateMessage(alert, settings) {
  const message = {
    type: 'vibrate',
    segments: alert.segments,
    wakeScreen: settings.wakeWatchScreen,
    respectSleepMode:
      settings.respectDnd && alert.isSuppressible && !alert.bypassesDnd,
  };
  if (alert.soundId !== null) {
    message.soundId = alert.soundId;
    if (settings.volumeMode === 'custom') {
      message.volume = settings.volume;
    }
  }
  if (settings.wakeWatchScreen && settings.watchScreenTimeoutSec !== null) {
    message.screenTimeoutSec = settings.watchScreenTimeoutSec;
  }
  return message;
}

/** Returns what a watch needs to raise the disconnect alert during the next week. */
export function createDisconnectAlertConfig(
  { settings, mute, customPatterns },
  now,
) {
  const muteIntervals = mute.muted
    ? [{ start: 0, end: mute.until ?? Number.MAX_SAFE_INTEGER }]
    : [];
  return {
    enabled: settings.disconnectAlert,
    segments: getPattern(customPatterns, settings.disconnectPatternId).segments,
    respectSleepMode: settings.respectDnd,
    suppressedIntervals: [
      ...muteIntervals,
      ...listQuietIntervals(settings, now, daysInWeek),
    ],
  };
}
