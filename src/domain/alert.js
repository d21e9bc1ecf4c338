import { DEFAULT_PATTERN, getPattern } from './patterns';
import { DEFAULT_TARGET } from './schemas';

function selectDevice(target, connectionState) {
  if (target !== 'phoneWhenDisconnected') {
    return target;
  }
  return connectionState === 'connected' ? 'watch' : 'phone';
}

/** Returns `alert` without its sound. A sound-only alert takes the default preset. */
export function removeSound(alert) {
  const { id: patternId, segments } = DEFAULT_PATTERN;
  const isSoundOnly = alert.soundId !== null && alert.segments.length === 0;
  return isSoundOnly
    ? { ...alert, soundId: null, patternId, segments }
    : { ...alert, soundId: null };
}

/**
 * Creates one request to vibrate. Each pipeline step returns a copy, and the first
 * that sets `outcome` settles it. `reason` explains the outcome or qualifies a
 * played alert. `fields.source` is required; `fields.segments` overrides the pattern.
 */
export function createAlert(state, fields) {
  const { patternId = null, target = DEFAULT_TARGET } = fields;
  const alert = {
    packageName: null,
    contactKey: null,
    patternId,
    segments:
      patternId === null
        ? []
        : getPattern(state.customPatterns, patternId).segments,
    soundId: null,
    target,
    device: selectDevice(target, state.watch.connectionState),
    isSuppressible: true,
    obeysQuietHours: true,
    bypassesDnd: false,
    callSignal: null,
    repeatSignal: null,
    isRingRepeated: false,
    outcome: null,
    reason: null,
    ...fields,
  };
  return alert.device === 'phone' ? removeSound(alert) : alert;
}

export function isSettled(alert) {
  return alert.outcome !== null;
}

export function suppressAlert(alert, reason) {
  return { ...alert, outcome: 'suppressed', reason };
}

export function failAlert(alert, reason) {
  return { ...alert, outcome: 'failed', reason };
}

/** Moves an alert whose watch is unreachable to the phone if its target allows it, else fails it. */
export function applyWatchFallback(alert) {
  return alert.target === 'phoneWhenDisconnected'
    ? { ...removeSound(alert), device: 'phone', reason: 'phoneFallback' }
    : failAlert(alert, 'watchUnreachable');
}
