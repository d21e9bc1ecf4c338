import { isMuted } from './mute';
import { isWithinQuietHours } from './quietHours';

/** The reason of a repeat that was stopped while it waited. Such an alert is never logged. */
export const REPEAT_STOPPED = 'repeatStopped';

const SOURCES_NEEDING_ACCESS = ['notification', 'repeat', 'call'];

/** Returns the code of the first condition that suppresses `alert` at `now`, or null. */
export function findSuppressionReason(alert, state, { now, isDndActive }) {
  const { isAccessGranted, mute, settings } = state;
  if (!alert.isSuppressible) {
    return null;
  }
  if (alert.repeatSignal?.aborted) {
    return REPEAT_STOPPED;
  }
  if (!isAccessGranted && SOURCES_NEEDING_ACCESS.includes(alert.source)) {
    return 'accessRevoked';
  }
  if (alert.callSignal?.aborted) {
    return 'callEnded';
  }
  if (isMuted(mute, now)) {
    return 'muted';
  }
  if (alert.obeysQuietHours && isWithinQuietHours(settings, now)) {
    return 'quietHours';
  }
  if (settings.respectDnd && isDndActive && !alert.bypassesDnd) {
    return 'doNotDisturb';
  }
  return null;
}
