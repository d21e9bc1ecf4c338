const INSERT_METHODS = [
  { prototype: Map.prototype, name: 'set' },
  { prototype: Set.prototype, name: 'add' },
  { prototype: Array.prototype, name: 'push' },
].map(method => ({ ...method, insert: method.prototype[method.name] }));

/**
 * Resolves to the largest size to which any Map, Set or array grows during `task`.
 * Wrapping the prototypes also reaches collections that are private to a closure.
 */
export async function measurePeakCollectionSize(task) {
  let peakSize = 0;
  for (const { prototype, name, insert } of INSERT_METHODS) {
    prototype[name] = function insertAndMeasure(...insertArguments) {
      const result = insert.apply(this, insertArguments);
      peakSize = Math.max(peakSize, this.size ?? this.length);
      return result;
    };
  }
  try {
    await task();
  } finally {
    for (const { prototype, name, insert } of INSERT_METHODS) {
      prototype[name] = insert;
    }
  }
  return peakSize;
}
