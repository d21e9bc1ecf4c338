import * as v from 'valibot';
import { LANGUAGES } from './language';
import {
  DEFAULT_DISCONNECT_PATTERN_ID,
  DEFAULT_PATTERN_ID,
  isPresetId,
  MAX_PATTERN_NAME_LENGTH,
} from './patterns';
import { findSegmentsError } from './segments';

export const TARGETS = ['watch', 'phone', 'phoneWhenDisconnected'];
export const DEFAULT_TARGET = 'phoneWhenDisconnected';
export const SCREEN_ON_MODES = ['normal', 'short', 'none'];
export const CHARGING_MODES = ['normal', 'none'];
export const VOLUME_MODES = ['followAlarm', 'custom'];
export const APPEARANCES = ['dark', 'light', 'system'];
export const CHIME_INTERVALS_MIN = [60, 30, 15, 10, 5];
export const OUTCOMES = ['played', 'suppressed', 'failed'];
export const CONNECTION_STATES = [
  'notPaired',
  'companionAppMissing',
  'disconnected',
  'connected',
];

export const REPEAT_COUNT_RANGE = { min: 0, max: 10 };
export const REPEAT_INTERVAL_SEC_RANGE = { min: 5, max: 300 };
export const SCREEN_TIMEOUT_SEC_RANGE = { min: 5, max: 60 };
export const DELAY_SEC_RANGE = { min: 0, max: 10 };
export const VOLUME_RANGE = { min: 0, max: 100 };
export const SPEECH_RATE_RANGE = { min: 0.5, max: 2 };
export const MAX_KEYWORD_COUNT = 20;
export const MAX_KEYWORD_LENGTH = 50;

function createNumberSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range) {
  return v.pipe(createNumberSchema(range), v.integer());
}

function createTextSchema(maxLength) {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(maxLength));
}

/** An absent field is null. Like every default here, this keeps older records valid. */
function defaultToNull(schema) {
  return v.nullish(schema, null);
}

/** `v.object` also accepts an array, and would give each field its default. */
export const plainObjectSchema = v.custom(
  input => typeof input === 'object' && input !== null && !Array.isArray(input),
);

const idSchema = v.pipe(v.string(), v.nonEmpty());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const epochMsSchema = v.number();
const timeOfDaySchema = v.pipe(v.string(), v.isoTime());

export const appRuleSchema = v.object({
  packageName: idSchema,
  label: v.optional(v.string(), ''),
  enabled: v.optional(v.boolean(), false),
  patternId: defaultToNull(idSchema),
  soundId: defaultToNull(idSchema),
  target: v.optional(v.picklist(TARGETS), DEFAULT_TARGET),
  repeatCount: v.optional(createIntegerSchema(REPEAT_COUNT_RANGE), 0),
  repeatIntervalSec: v.optional(
    createIntegerSchema(REPEAT_INTERVAL_SEC_RANGE),
    30,
  ),
  tts: v.optional(v.boolean(), false),
  blocked: v.optional(v.boolean(), false),
  keywords: v.optional(
    v.pipe(
      v.array(createTextSchema(MAX_KEYWORD_LENGTH)),
      v.maxLength(MAX_KEYWORD_COUNT),
    ),
    [],
  ),
});

export const contactRuleSchema = v.object({
  id: idSchema,
  contactKey: idSchema,
  displayName: v.string(),
  phoneNumber: defaultToNull(v.string()),
  patternId: defaultToNull(idSchema),
  soundId: defaultToNull(idSchema),
  callSoundId: defaultToNull(idSchema),
});

export const customPatternSchema = v.object({
  id: v.pipe(
    idSchema,
    v.check(id => !isPresetId(id)),
  ),
  name: createTextSchema(MAX_PATTERN_NAME_LENGTH),
  segments: v.pipe(
    v.array(countSchema),
    v.check(segments => findSegmentsError(segments) === null),
  ),
  builtIn: v.optional(v.literal(false), false),
});

export const uploadedSoundSchema = v.object({
  id: idSchema,
  name: v.string(),
  uri: idSchema,
  durationMs: countSchema,
  sizeBytes: countSchema,
  builtIn: v.optional(v.literal(false), false),
});

export const settingsSchema = v.object({
  globalVibration: v.optional(v.boolean(), false),
  globalPatternId: v.optional(idSchema, DEFAULT_PATTERN_ID),
  quietStart: defaultToNull(timeOfDaySchema),
  quietEnd: defaultToNull(timeOfDaySchema),
  respectDnd: v.optional(v.boolean(), true),
  wakeWatchScreen: v.optional(v.boolean(), false),
  watchScreenTimeoutSec: defaultToNull(
    createIntegerSchema(SCREEN_TIMEOUT_SEC_RANGE),
  ),
  screenOnMode: v.optional(v.picklist(SCREEN_ON_MODES), 'normal'),
  chargingMode: v.optional(v.picklist(CHARGING_MODES), 'normal'),
  disconnectAlert: v.optional(v.boolean(), false),
  disconnectPatternId: v.optional(idSchema, DEFAULT_DISCONNECT_PATTERN_ID),
  delaySec: v.optional(createIntegerSchema(DELAY_SEC_RANGE), 0),
  volumeMode: v.optional(v.picklist(VOLUME_MODES), 'followAlarm'),
  volume: v.optional(createIntegerSchema(VOLUME_RANGE), 70),
  advancedMode: v.optional(v.boolean(), true),
  language: v.optional(v.picklist(['system', ...LANGUAGES]), 'system'),
  appearance: v.optional(v.picklist(APPEARANCES), 'dark'),
});

/** The times that quiet hours return to when they are switched on. */
export const lastQuietHoursSchema = v.object({
  quietStart: v.optional(timeOfDaySchema, '22:00'),
  quietEnd: v.optional(timeOfDaySchema, '07:00'),
});

export const muteSchema = v.object({
  muted: v.optional(v.boolean(), false),
  until: defaultToNull(epochMsSchema),
});

export const chimeSchema = v.object({
  enabled: v.optional(v.boolean(), false),
  intervalMin: v.optional(v.picklist(CHIME_INTERVALS_MIN), 60),
  patternId: v.optional(idSchema, DEFAULT_PATTERN_ID),
  obeyQuiet: v.optional(v.boolean(), true),
});

export const chimeScheduleSchema = v.object({
  nextTime: defaultToNull(epochMsSchema),
  pastTimes: v.optional(v.array(epochMsSchema), []),
});

export const speechSchema = v.object({
  enabled: v.optional(v.boolean(), false),
  readCalls: v.optional(v.boolean(), false),
  rate: v.optional(createNumberSchema(SPEECH_RATE_RANGE), 1),
  shakeControl: v.optional(v.boolean(), true),
});

export const historyEventSchema = v.object({
  id: idSchema,
  at: epochMsSchema,
  source: v.picklist([
    'notification',
    'repeat',
    'call',
    'chime',
    'disconnect',
    'automation',
    'test',
  ]),
  packageName: defaultToNull(idSchema),
  contactKey: defaultToNull(idSchema),
  patternId: defaultToNull(idSchema),
  soundId: defaultToNull(idSchema),
  target: v.picklist(['watch', 'phone']),
  outcome: v.picklist(OUTCOMES),
  reason: defaultToNull(idSchema),
});

export const entitlementSchema = v.object({
  premium: v.optional(v.boolean(), false),
  purchaseId: defaultToNull(v.string()),
  verifiedAt: defaultToNull(epochMsSchema),
});

export const automationSchema = v.object({
  enabled: v.optional(v.boolean(), false),
  token: defaultToNull(idSchema),
  lastRefusal: defaultToNull(
    v.object({ at: epochMsSchema, action: v.string(), cause: idSchema }),
  ),
});

export const repeatSchema = v.object({
  key: idSchema,
  packageName: idSchema,
  contactKey: defaultToNull(idSchema),
  bypassesDnd: v.boolean(),
  remainingCount: countSchema,
  dueTime: epochMsSchema,
});

export const fingerprintSchema = v.object({
  key: v.string(),
  eventTime: epochMsSchema,
  digest: v.number(),
  newestMessageTime: v.nullable(epochMsSchema),
  lastMessageTime: v.optional(epochMsSchema),
});

export const notifyingAppSchema = v.object({ packageName: idSchema });

export const watchSchema = v.object({
  connectionState: v.optional(v.picklist(CONNECTION_STATES), 'notPaired'),
});

export const onboardingSchema = v.object({
  isComplete: v.optional(v.boolean(), false),
});

export const recoveryNoticeSchema = v.object({
  isVisible: v.optional(v.boolean(), false),
});
