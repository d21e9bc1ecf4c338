import * as v from 'valibot';
import { upsertRecord } from '../../domain/records';
import { contactRuleSchema } from '../../domain/schemas';

export function createContactRuleActions(set) {
  return {
    /** Adds a rule, or replaces the one with the same `contactKey`. */
    saveContactRule(fields) {
      const rule = v.parse(contactRuleSchema, fields);
      set(({ contactRules }) => ({
        contactRules: upsertRecord(contactRules, 'contactKey', rule),
      }));
    },

    deleteContactRule(contactKey) {
      set(({ contactRules }) => ({
        contactRules: contactRules.filter(
          rule => rule.contactKey !== contactKey,
        ),
      }));
    },
  };
}
