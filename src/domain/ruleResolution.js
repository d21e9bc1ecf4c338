import { createAlert, suppressAlert } from './alert';
import { findAppRule, findEnabledAppRule } from './appRules';
import { matchContactRule } from './contactRules';
import { matchesKeywords } from './keywords';
import { isChat } from './notification';
import { DEFAULT_PATTERN_ID } from './patterns';
import { DEFAULT_TARGET } from './schemas';

/** The reason of an alert that no rule covers. Such an alert is never logged. */
export const NO_RULE = 'noRule';

/** Returns the alert fields that the rules give. One of the two rules can be null. */
export function combineRules({ contactRule, appRule, isCall = false }) {
  if (contactRule === null) {
    const { patternId, soundId, target } = appRule;
    return { patternId, soundId, target };
  }
  return {
    contactKey: contactRule.contactKey,
    patternId:
      contactRule.patternId ?? appRule?.patternId ?? DEFAULT_PATTERN_ID,
    soundId: isCall ? contactRule.callSoundId : contactRule.soundId,
    target: appRule?.target ?? DEFAULT_TARGET,
    isRingRepeated: isCall,
  };
}

/** Creates the alert of the contact rule, else the app rule, else the global rule. */
export function resolveAlert(notification, state, { isDndActive }) {
  const { packageName, isRingingCall: isCall } = notification;
  const createRuleAlert = ruleFields =>
    createAlert(state, {
      source: isCall ? 'call' : 'notification',
      packageName,
      // Android sets the flag on every notification while do not disturb is off.
      bypassesDnd: isDndActive && notification.bypassesDnd,
      ...ruleFields,
    });

  const contactRule = matchContactRule(state.contactRules, notification);
  const appRule = findEnabledAppRule(state.appRules, packageName);
  if (contactRule !== null || appRule !== null) {
    const alert = createRuleAlert(
      combineRules({ contactRule, appRule, isCall }),
    );
    const isFiltered =
      contactRule === null && !matchesKeywords(appRule.keywords, notification);
    return isFiltered ? suppressAlert(alert, 'keywordMismatch') : alert;
  }

  const { globalVibration, globalPatternId } = state.settings;
  if (!globalVibration || findAppRule(state.appRules, packageName)?.blocked) {
    return suppressAlert(createRuleAlert({}), NO_RULE);
  }
  const alert = createRuleAlert({ patternId: globalPatternId });
  return notification.isSilent && !isChat(notification)
    ? suppressAlert(alert, 'silentNotification')
    : alert;
}
