import * as v from 'valibot';
import { MAX_HISTORY_LENGTH } from './history';
import * as schemas from './schemas';

const FORMAT_VERSION = 1;

/** A slice of records. Each is validated alone, so an invalid one loses no other. */
function defineListSlice(recordSchema, keyField, maxMergedLength = Infinity) {
  return {
    defaultValue: [],
    containerSchema: v.array(v.unknown()),
    validate(records) {
      const value = records
        .map(record => v.safeParse(recordSchema, record))
        .filter(result => result.success)
        .map(result => result.output);
      return { value, isIntact: value.length === records.length };
    },
    merge(storedRecords, currentRecords) {
      const currentKeys = new Set(
        currentRecords.map(record => record[keyField]),
      );
      return [
        ...currentRecords,
        ...storedRecords.filter(record => !currentKeys.has(record[keyField])),
      ].slice(0, maxMergedLength);
    },
  };
}

/** A slice of fields. An invalid one takes its default and loses no other. */
function defineObjectSlice(schema) {
  const defaultValue = v.parse(schema, {});
  return {
    defaultValue,
    containerSchema: schemas.plainObjectSchema,
    validate(fields) {
      const { success, output, issues = [] } = v.safeParse(schema, fields);
      const resetFields = issues
        .map(issue => issue.path[0].key)
        .map(name => [name, defaultValue[name]]);
      return {
        value: { ...output, ...Object.fromEntries(resetFields) },
        isIntact: success,
      };
    },
    merge(storedFields, currentFields) {
      const changedFields = Object.entries(currentFields).filter(
        ([name, value]) => value !== defaultValue[name],
      );
      return { ...storedFields, ...Object.fromEntries(changedFields) };
    },
  };
}

const SLICES = {
  appRules: defineListSlice(schemas.appRuleSchema, 'packageName'),
  contactRules: defineListSlice(schemas.contactRuleSchema, 'contactKey'),
  customPatterns: defineListSlice(schemas.customPatternSchema, 'id'),
  uploadedSounds: defineListSlice(schemas.uploadedSoundSchema, 'id'),
  history: defineListSlice(
    schemas.historyEventSchema,
    'id',
    MAX_HISTORY_LENGTH,
  ),
  repeats: defineListSlice(schemas.repeatSchema, 'key'),
  fingerprints: defineListSlice(schemas.fingerprintSchema, 'key'),
  notifyingApps: defineListSlice(schemas.notifyingAppSchema, 'packageName'),
  settings: defineObjectSlice(schemas.settingsSchema),
  lastQuietHours: defineObjectSlice(schemas.lastQuietHoursSchema),
  mute: defineObjectSlice(schemas.muteSchema),
  chime: defineObjectSlice(schemas.chimeSchema),
  chimeSchedule: defineObjectSlice(schemas.chimeScheduleSchema),
  speech: defineObjectSlice(schemas.speechSchema),
  entitlement: defineObjectSlice(schemas.entitlementSchema),
  automation: defineObjectSlice(schemas.automationSchema),
  watch: defineObjectSlice(schemas.watchSchema),
  onboarding: defineObjectSlice(schemas.onboardingSchema),
  recoveryNotice: defineObjectSlice(schemas.recoveryNoticeSchema),
};

export const STORED_SLICE_NAMES = Object.keys(SLICES);

export const DEFAULT_STORED_STATE = Object.fromEntries(
  STORED_SLICE_NAMES.map(name => [name, SLICES[name].defaultValue]),
);

export function getStorageKey(sliceName) {
  return `thrum.${sliceName}`;
}

export function encodeSlice(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns `{ value, isIntact }`, with every valid part of `text`. A null `text` is an absent key. */
export function decodeSlice(sliceName, text) {
  const { defaultValue, containerSchema, validate } = SLICES[sliceName];
  if (text === null) {
    return { value: defaultValue, isIntact: true };
  }
  const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), value: containerSchema }),
  );
  const { success, output } = v.safeParse(envelopeSchema, text);
  return success
    ? validate(output.value)
    : { value: defaultValue, isIntact: false };
}

/** Applies what changed in `currentValue` while the slice was unreadable to `storedValue`. */
export function mergeSlice(sliceName, storedValue, currentValue) {
  const { defaultValue, merge } = SLICES[sliceName];
  return currentValue === defaultValue
    ? storedValue
    : merge(storedValue, currentValue);
}
