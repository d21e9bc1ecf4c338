import * as v from 'valibot';
import { findMissingPatternPath, resetMissingReferences } from './references';
import {
  appRuleSchema,
  chimeSchema,
  contactRuleSchema,
  customPatternSchema,
  plainObjectSchema,
  settingsSchema,
  speechSchema,
} from './schemas';
import { encodeSlice } from './storedSlices';

export const MAX_BACKUP_SIZE_BYTES = 5 * 1024 * 1024;

// Android cannot read back a stored value above 2 MB. The margin is for later edits.
const MAX_SLICE_SIZE_BYTES = 1.75 * 1024 * 1024;

const FORMAT_NAME = 'thrum-backup';
const FORMAT_VERSION = 1;

// Decoding puts this in place of each byte that is not UTF-8.
const REPLACEMENT_CHARACTER = '\ufffd';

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
  settings: v.pipe(plainObjectSchema, settingsSchema),
  chime: v.pipe(plainObjectSchema, chimeSchema),
  speech: v.pipe(plainObjectSchema, speechSchema),
});

// `trim` also removes a byte order mark.
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

const storedTextSchema = v.pipe(v.string(), v.maxBytes(MAX_SLICE_SIZE_BYTES));

function findOversizedSliceName(content) {
  const isOversized = name =>
    !v.is(storedTextSchema, encodeSlice(content[name]));
  return Object.keys(content).find(isOversized) ?? null;
}

function parseContent(backup) {
  const { success, output, issues } = v.safeParse(contentSchema, backup, {
    abortEarly: true,
  });
  const path = success
    ? (findOversizedSliceName(output) ?? findMissingPatternPath(output))
    : v.getDotPath(issues[0]);
  return path === null ? { content: output } : { error: 'invalidValue', path };
}

/**
 * The schema drops every slice of `state` that it does not name. A reference to a
 * pattern that storage lost is reset, because `parseBackup` would refuse it.
 */
export function serializeBackup(state) {
  const content = v.parse(contentSchema, state);
  const backup = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...content,
    ...resetMissingReferences(content, state),
  };
  const json = JSON.stringify(backup, null, 2);
  // Escaped, so that a name which contains it does not look like a decoding failure.
  return `${json.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')}\n`;
}

/** Returns `{ content }`, or `{ error }` with the dotted `path` of an invalid value. */
export function parseBackup(text) {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { error: 'notUtf8' };
  }
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) {
    return { error: text.includes(FORMAT_NAME) ? 'damaged' : 'foreign' };
  }
  const backup = json.output;
  if (backup?.format !== FORMAT_NAME) {
    return { error: 'foreign' };
  }
  if (Number.isInteger(backup.version) && backup.version > FORMAT_VERSION) {
    return { error: 'newer' };
  }
  if (backup.version !== FORMAT_VERSION) {
    return { error: 'invalidValue', path: 'version' };
  }
  return parseContent(backup);
}
