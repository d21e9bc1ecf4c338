/** Replaces the record whose `keyField` equals that of `record`, or appends `record`. */
export function upsertRecord(records, keyField, record) {
  const hasSameKey = existing => existing[keyField] === record[keyField];
  return records.some(hasSameKey)
    ? records.map(existing => (hasSameKey(existing) ? record : existing))
    : [...records, record];
}

/** Returns a Map from each `getKey(record)` to its records, in their original order. */
export function groupRecords(records, getKey) {
  const recordsByKey = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!recordsByKey.has(key)) {
      recordsByKey.set(key, []);
    }
    recordsByKey.get(key).push(record);
  }
  return recordsByKey;
}
