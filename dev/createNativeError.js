/** Returns the error that `Promise.reject(code, message)` in a native module produces. */
export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
