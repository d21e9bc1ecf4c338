/**
 * Resolves after every pending promise chain has settled. A message is a
 * macrotask in both Node and Chromium, and Jest's fake timers do not replace it.
 */
export function flushMicrotasks() {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      port2.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
