import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { createAlert, failAlert } from './alert';
import { findEnabledAppRule } from './appRules';
import { findContactRuleByKey } from './contactRules';
import { MAX_LATENESS_MS } from './deadlines';
import { isMuted } from './mute';
import { combineRules } from './ruleResolution';
import { getDurationMs } from './segments';

export const MAX_PENDING_REPEAT_COUNT = 50;

/** Returns whether alerts of `packageName` can repeat at `now`. */
export function canRepeat(state, packageName, now) {
  const appRule = findEnabledAppRule(state.appRules, packageName);
  return (
    appRule !== null &&
    appRule.repeatCount > 0 &&
    state.isAccessGranted &&
    !isMuted(state.mute, now)
  );
}

/**
 * Returns the repeat that follows `alert`, which starts at `now` for notification
 * `key`. It is never due before the pattern ends.
 */
export function createRepeat(
  state,
  alert,
  { key, now, remainingCount = Infinity },
) {
  const { packageName, contactKey, bypassesDnd, segments } = alert;
  const appRule = findEnabledAppRule(state.appRules, packageName);
  const intervalMs = secondsToMilliseconds(appRule.repeatIntervalSec);
  return {
    key,
    packageName,
    contactKey,
    bypassesDnd,
    remainingCount: Math.min(remainingCount, appRule.repeatCount),
    dueTime: now + Math.max(intervalMs, getDurationMs(segments)),
  };
}

/** Creates the alert of a due `repeat` from the rules as they are at `now`. */
export function createRepeatAlert(state, repeat, now) {
  const { packageName, contactKey, bypassesDnd, dueTime } = repeat;
  const alert = createAlert(state, {
    source: 'repeat',
    packageName,
    bypassesDnd,
    ...combineRules({
      contactRule: findContactRuleByKey(state.contactRules, contactKey),
      appRule: findEnabledAppRule(state.appRules, packageName),
    }),
  });
  return now - dueTime > MAX_LATENESS_MS
    ? failAlert(alert, 'missedDeadline')
    : alert;
}
