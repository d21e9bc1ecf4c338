import { memoizeByReference } from './memoize';
import { getSenderName } from './notification';
import {
  getNumberSuffix,
  isSamePhoneNumber,
  parsePhoneNumber,
} from './phoneNumber';
import { groupRecords } from './records';
import { foldCase } from './text';

const indexContactRules = memoizeByReference(contactRules => {
  const entries = contactRules.map(rule => ({
    rule,
    number: parsePhoneNumber(rule.phoneNumber ?? ''),
  }));
  return {
    rulesByKey: new Map(contactRules.map(rule => [rule.contactKey, rule])),
    entriesBySuffix: groupRecords(
      entries.filter(({ number }) => number !== null),
      ({ number }) => getNumberSuffix(number),
    ),
    entriesByName: groupRecords(entries, ({ rule }) =>
      foldCase(rule.displayName),
    ),
  };
});

export function findContactRuleByKey(contactRules, contactKey) {
  return indexContactRules(contactRules).rulesByKey.get(contactKey) ?? null;
}

function findContactRuleByNumber(contactRules, number) {
  if (number === null) {
    return null;
  }
  const { entriesBySuffix } = indexContactRules(contactRules);
  const entries = entriesBySuffix.get(getNumberSuffix(number)) ?? [];
  return (
    entries.find(entry => isSamePhoneNumber(entry.number, number))?.rule ?? null
  );
}

/** `number` matched no rule, so a rule with this `name` and any number is for another contact. */
function findContactRuleByName(contactRules, name, number) {
  const foldedName = foldCase(name ?? '');
  if (foldedName === '') {
    return null;
  }
  const { entriesByName } = indexContactRules(contactRules);
  const entries = entriesByName.get(foldedName) ?? [];
  return (
    entries.find(entry => number === null || entry.number === null)?.rule ??
    null
  );
}

function parsePersonUri(personUri) {
  const encodedNumber = /^tel:([^;]*)/.exec(personUri)?.[1] ?? '';
  return {
    contactKey: /\/contacts\/lookup\/([^/?]+)/.exec(personUri)?.[1] ?? null,
    // decodeURIComponent would throw on a malformed URI and lose the alert.
    number: parsePhoneNumber(
      encodedNumber.replace(/%2B/i, '+').replace(/%../g, ''),
    ),
  };
}

/** Matches the sender of `notification` by lookup key, then number, then whole name. */
export function matchContactRule(contactRules, notification) {
  if (contactRules.length === 0) {
    return null;
  }
  const { contactKey, number } = parsePersonUri(notification.personUri ?? '');
  return (
    findContactRuleByKey(contactRules, contactKey) ??
    findContactRuleByNumber(contactRules, number) ??
    findContactRuleByName(contactRules, getSenderName(notification), number)
  );
}

/** Returns the rule that already covers a picked contact, or null. */
export function findExistingContactRule(
  contactRules,
  { contactKey, phoneNumber },
) {
  return (
    findContactRuleByKey(contactRules, contactKey) ??
    findContactRuleByNumber(contactRules, parsePhoneNumber(phoneNumber ?? ''))
  );
}
