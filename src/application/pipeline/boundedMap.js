const MAX_TRACKED_KEY_COUNT = 1000;

/** Sets `key` as the newest entry of `map`, and evicts the oldest beyond the limit. */
export function setMostRecent(map, key, value) {
  map.delete(key);
  map.set(key, value);
  while (map.size > MAX_TRACKED_KEY_COUNT) {
    map.delete(map.keys().next().value);
  }
}
