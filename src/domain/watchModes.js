import { removeSound, suppressAlert } from './alert';

const SHORT_SEGMENTS = [0, 150];

export function needsWatchStatus(alert, { screenOnMode, chargingMode }) {
  return (
    alert.device === 'watch' &&
    alert.isSuppressible &&
    (screenOnMode !== 'normal' || chargingMode !== 'normal')
  );
}

/** Applies the charging mode, then the screen-on mode, for the watch's `status`. */
export function applyWatchModes(alert, { screenOnMode, chargingMode }, status) {
  if (chargingMode === 'none' && (status.charging || status.docked)) {
    return suppressAlert(alert, 'watchCharging');
  }
  if (status.screenOn && screenOnMode === 'none') {
    return suppressAlert(alert, 'watchScreenOn');
  }
  if (status.screenOn && screenOnMode === 'short') {
    return { ...alert, reason: 'shortened' };
  }
  return alert;
}

/** Returns what the watch plays for `alert`, which keeps its own pattern for a phone fallback. */
export function adaptAlertToWatch(alert, { volumeMode, volume }) {
  if (alert.reason === 'shortened') {
    return { ...alert, segments: SHORT_SEGMENTS, soundId: null };
  }
  return volumeMode === 'custom' && volume === 0 ? removeSound(alert) : alert;
}
