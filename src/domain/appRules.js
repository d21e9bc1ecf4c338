import * as v from 'valibot';
import { memoizeByReference } from './memoize';
import { pickLeastUsedPresetId } from './patterns';
import { upsertRecord } from './records';
import { appRuleSchema } from './schemas';

const indexAppRules = memoizeByReference(
  appRules => new Map(appRules.map(rule => [rule.packageName, rule])),
);

export function findAppRule(appRules, packageName) {
  return indexAppRules(appRules).get(packageName) ?? null;
}

export function findEnabledAppRule(appRules, packageName) {
  const rule = findAppRule(appRules, packageName);
  return rule?.enabled ? rule : null;
}

export function listEnabledAppRules(appRules) {
  return appRules.filter(rule => rule.enabled);
}

/** Returns the stored rule for `packageName`, or a disabled one with the defaults. */
export function getAppRule(appRules, packageName) {
  return (
    findAppRule(appRules, packageName) ??
    v.parse(appRuleSchema, { packageName })
  );
}

export function hasPatternOrSound({ patternId = null, soundId = null }) {
  return patternId !== null || soundId !== null;
}

/**
 * Returns `appRules` with `changes` applied to the rule of one app. Choosing a
 * pattern or sound enables the rule, enabling unblocks it, and blocking disables it.
 */
export function applyAppRuleChanges(appRules, { packageName, label }, changes) {
  const previousRule = getAppRule(appRules, packageName);
  const rule = { ...previousRule, label, ...changes };
  if (changes.enabled || hasPatternOrSound(changes)) {
    rule.enabled = true;
    rule.blocked = false;
  }
  if (changes.blocked) {
    rule.enabled = false;
  }
  // A rule starts with a pattern, and can drop it only while it has a sound.
  const canBeSoundOnly =
    hasPatternOrSound(previousRule) && rule.soundId !== null;
  if (rule.enabled && rule.patternId === null && !canBeSoundOnly) {
    rule.patternId = pickLeastUsedPresetId(listEnabledAppRules(appRules));
  }
  return upsertRecord(appRules, 'packageName', v.parse(appRuleSchema, rule));
}
