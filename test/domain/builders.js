import * as v from 'valibot';
import { createNotification as fillNotificationFields } from '../../dev/fakeNotificationListener';
import { appRuleSchema, contactRuleSchema } from '../../src/domain/schemas';
import { DEFAULT_STORED_STATE } from '../../src/domain/storedSlices';
import { chatNotification } from '../testData';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

export const HUGE_TEXT_LENGTH = 5 * 1024 * 1024;

/** Returns a premium state with access granted. Rules and settings can be partial. */
export function createState({
  appRules = [],
  contactRules = [],
  settings = {},
  ...slices
} = {}) {
  return {
    ...DEFAULT_STORED_STATE,
    isAccessGranted: true,
    entitlement: { premium: true },
    appRules: appRules.map(rule => v.parse(appRuleSchema, rule)),
    contactRules: contactRules.map(rule => v.parse(contactRuleSchema, rule)),
    settings: { ...DEFAULT_STORED_STATE.settings, ...settings },
    ...slices,
  };
}

export function createNotification(fields) {
  return fillNotificationFields({
    ...chatNotification,
    postedAt: 1000,
    ...fields,
  });
}
