import { formatPatternString } from './patternString';

export const BURST_WINDOW_MS = 2000;

const MAX_WAITING_ALERT_COUNT = 10;

function getBurstKey({ packageName, source, patternId, segments }) {
  return `${packageName ?? source}|${patternId ?? formatPatternString(segments)}`;
}

/** Returns whether the queue is full, or `alert` has the app and pattern of a waiting or recent one. */
export function isBurst(alert, { waitingAlerts, recentAlerts }) {
  return (
    waitingAlerts.length >= MAX_WAITING_ALERT_COUNT ||
    [...waitingAlerts, ...recentAlerts]
      .map(getBurstKey)
      .includes(getBurstKey(alert))
  );
}
