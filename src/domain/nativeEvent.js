import * as v from 'valibot';
import { CONNECTION_STATES } from './schemas';

const notificationSchema = v.object({
  packageName: v.pipe(v.string(), v.nonEmpty()),
  key: v.pipe(v.string(), v.nonEmpty()),
  title: v.nullable(v.string()),
  text: v.nullable(v.string()),
  category: v.nullable(v.string()),
  personUri: v.nullable(v.string()),
  postedAt: v.number(),
  eventTime: v.nullish(v.number(), 0),
  groupKey: v.nullable(v.string()),
  messages: v.array(
    v.object({
      index: v.number(),
      timestamp: v.number(),
      senderName: v.nullable(v.string()),
    }),
  ),
  isGroupSummary: v.boolean(),
  isOngoing: v.boolean(),
  onlyAlertOnce: v.boolean(),
  hasProgress: v.boolean(),
  isMedia: v.boolean(),
  isRingingCall: v.boolean(),
  isSilent: v.boolean(),
  bypassesDnd: v.boolean(),
});

const FIELDS_BY_TYPE = {
  notificationPosted: { notification: notificationSchema },
  notificationRemoved: {
    key: v.string(),
    isSnoozed: v.optional(v.boolean(), false),
  },
  listenerConnected: {
    // A malformed notification is left out, so that it loses no other.
    activeNotifications: v.pipe(
      v.array(v.fallback(v.nullable(notificationSchema), null)),
      v.filterItems(notification => notification !== null),
    ),
  },
  listenerDisconnected: {},
  accessRevoked: {},
  alarmFired: {},
  scheduleInvalidated: {},
  watchStatus: { connectionState: v.picklist(CONNECTION_STATES) },
  widgetTapped: {},
  automationCommand: {
    action: v.string(),
    extras: v.record(v.string(), v.string()),
  },
};

const nativeEventSchema = v.variant(
  'type',
  Object.entries(FIELDS_BY_TYPE).map(([type, fields]) =>
    v.object({ type: v.literal(type), monotonicTime: v.number(), ...fields }),
  ),
);

/** Throws for a malformed event. The error names the field but not its value, which can be private. */
export function parseNativeEvent(event) {
  const { success, output, issues } = v.safeParse(nativeEventSchema, event);
  if (!success) {
    throw new Error(`Native event has invalid ${v.getDotPath(issues[0])}`);
  }
  return output;
}
