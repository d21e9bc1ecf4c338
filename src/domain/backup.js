import * as v from 'valibot';
import {
  appRuleSchema,
  chimeSchema,
  contactRuleSchema,
  customPatternSchema,
  settingsSchema,
  speechSchema,
} from './schemas';

export const MAX_BACKUP_SIZE_BYTES = 5 * 1024 * 1024;

const FORMAT_NAME = 'thrum-backup';
const FORMAT_VERSION = 1;

function createListSchema(recordSchema, uniqueFields) {
  const hasUniqueValues = (records, field) =>
    new Set(records.map(record => record[field])).size === records.length;
  return v.pipe(
    v.array(recordSchema),
    v.check(records =>
      uniqueFields.every(field => hasUniqueValues(records, field)),
    ),
  );
}

const contentSchema = v.object({
  appRules: createListSchema(appRuleSchema, ['packageName']),
  contactRules: createListSchema(contactRuleSchema, ['id', 'contactKey']),
  customPatterns: createListSchema(customPatternSchema, ['id']),
  settings: settingsSchema,
  chime: chimeSchema,
  speech: speechSchema,
});

// `trim` also removes a byte order mark.
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

/** The schema drops every slice of `state` that it does not name. */
export function serializeBackup(state) {
  const content = v.parse(contentSchema, state);
  const backup = { format: FORMAT_NAME, version: FORMAT_VERSION, ...content };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

/** Returns `{ content }`, or `{ error }` with the dotted `path` of an invalid value. */
export function parseBackup(text) {
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) {
    return { error: text.includes(FORMAT_NAME) ? 'damaged' : 'foreign' };
  }
  const backup = json.output;
  if (backup?.format !== FORMAT_NAME) {
    return { error: 'foreign' };
  }
  if (backup.version > FORMAT_VERSION) {
    return { error: 'newer' };
  }
  if (backup.version !== FORMAT_VERSION) {
    return { error: 'invalidValue', path: 'version' };
  }
  const { success, output, issues } = v.safeParse(contentSchema, backup, {
    abortEarly: true,
  });
  return success
    ? { content: output }
    : { error: 'invalidValue', path: v.getDotPath(issues[0]) };
}
