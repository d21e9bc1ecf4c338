/** Models the asynchronous step between JavaScript and a native module. */
export function createNativeBridge() {
  const pendingCalls = new Set();

  return {
    /** Resolves in a later microtask, or never when `dropPendingCalls` runs first. */
    waitForDispatch: () =>
      new Promise(resolve => {
        pendingCalls.add(resolve);
        // Jest's fake timers replace queueMicrotask, but not promise callbacks.
        Promise.resolve().then(() => {
          if (pendingCalls.delete(resolve)) {
            resolve();
          }
        });
      }),

    dropPendingCalls: () => pendingCalls.clear(),
  };
}
