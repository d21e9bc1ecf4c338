/** Caches `compute(input)` for as long as the immutable object `input` is referenced. */
export function memoizeByReference(compute) {
  const resultsByInput = new WeakMap();
  return input => {
    if (!resultsByInput.has(input)) {
      resultsByInput.set(input, compute(input));
    }
    return resultsByInput.get(input);
  };
}
