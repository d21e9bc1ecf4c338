const MIN_SEGMENT_COUNT = 2;
export const MAX_SEGMENT_COUNT = 64;
export const MAX_SEGMENT_MS = 10000;
export const MAX_PATTERN_MS = 30000;

export function getDurationMs(segments) {
  return segments.reduce((totalMs, segmentMs) => totalMs + segmentMs, 0);
}

/** Returns `{ startMs, durationMs }` for each vibration. Segments alternate pause and vibration. */
export function listPulses(segments) {
  const pulses = [];
  let startMs = 0;
  segments.forEach((durationMs, index) => {
    if (index % 2 === 1 && durationMs > 0) {
      pulses.push({ startMs, durationMs });
    }
    startMs += durationMs;
  });
  return pulses;
}

/** Returns the code of the first limit that `segments` breaks, or null. */
export function findSegmentsError(segments) {
  if (segments.length < MIN_SEGMENT_COUNT) {
    return 'tooFewSegments';
  }
  if (segments.length > MAX_SEGMENT_COUNT) {
    return 'tooManySegments';
  }
  if (segments.some(segmentMs => segmentMs > MAX_SEGMENT_MS)) {
    return 'segmentTooLong';
  }
  if (getDurationMs(segments) > MAX_PATTERN_MS) {
    return 'patternTooLong';
  }
  // Android throws on a waveform that never vibrates.
  return listPulses(segments).length === 0 ? 'noVibration' : null;
}
