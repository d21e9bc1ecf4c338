import {
  getDurationMs,
  MAX_PATTERN_MS,
  MAX_SEGMENT_COUNT,
  MAX_SEGMENT_MS,
} from './segments';

// A vibration motor needs about this long to start or to stop.
const MIN_RECORDED_SEGMENT_MS = 40;

function clampSegment(durationMs, availableMs) {
  return Math.min(
    Math.max(Math.round(durationMs), MIN_RECORDED_SEGMENT_MS),
    MAX_SEGMENT_MS,
    availableMs,
  );
}

function removeTrailingPause(segments) {
  return segments.length % 2 === 0 ? segments : segments.slice(0, -1);
}

export function canAppendPulse(segments) {
  const recorded = removeTrailingPause(segments);
  return (
    recorded.length < MAX_SEGMENT_COUNT &&
    getDurationMs(recorded) + 2 * MIN_RECORDED_SEGMENT_MS <= MAX_PATTERN_MS
  );
}

/** Appends one tap, shortened to the pattern limits. The first tap has no pause. */
export function appendPulse(segments, { pauseMs, pulseMs }) {
  if (!canAppendPulse(segments)) {
    return segments;
  }
  const recorded = removeTrailingPause(segments);
  const availableMs = MAX_PATTERN_MS - getDurationMs(recorded);
  const clampedPauseMs =
    recorded.length === 0
      ? 0
      : clampSegment(pauseMs, availableMs - MIN_RECORDED_SEGMENT_MS);
  return [
    ...recorded,
    clampedPauseMs,
    clampSegment(pulseMs, availableMs - clampedPauseMs),
  ];
}

export function removeLastPulse(segments) {
  return removeTrailingPause(segments).slice(0, -2);
}
