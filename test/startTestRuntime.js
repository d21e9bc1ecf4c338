import { createFakeAdapters, killProcess } from '../dev/createFakeAdapters';
import { flushMicrotasks } from '../dev/flushMicrotasks';
import { startRuntime } from '../src/application/startRuntime';
import {
  decodeSlice,
  encodeSlice,
  getStorageKey,
} from '../src/domain/storedSlices';
import { cafeApp, chatApp, mailApp } from './testData';

function storeSlice(storage, sliceName, value) {
  const text = encodeSlice(value);
  if (!decodeSlice(sliceName, text).isIntact) {
    throw new Error(
      `The value for slice ${sliceName} does not match its schema: ${text}`,
    );
  }
  storage.values.set(getStorageKey(sliceName), text);
}

/**
 * Returns fakes for a phone on which Thrum is set up but not running. Each option
 * other than the named ones is a stored slice, whose omitted fields take their defaults.
 */
export async function createTestAdapters({
  premium = false,
  isAccessGranted = true,
  connectionState = 'notPaired',
  apps = [chatApp, mailApp, cafeApp],
  startTime,
  ...slices
} = {}) {
  const adapters = createFakeAdapters({ apps, startTime });
  adapters.billing.purchaseState = premium ? 'purchased' : null;
  adapters.watchLink.connectionState = connectionState;
  Object.entries({
    onboarding: { isComplete: true },
    entitlement: { premium },
    watch: { connectionState },
    ...slices,
  }).forEach(([sliceName, value]) =>
    storeSlice(adapters.storage, sliceName, value),
  );
  if (isAccessGranted) {
    await adapters.notificationListener.grantAccess();
  }
  return adapters;
}

/** Starts a runtime on `adapters` and resolves, once it is idle, to the runtime and `adapters`. */
export async function startRuntimeOn(adapters) {
  const runtime = startRuntime(adapters);
  await runtime.ready;
  await flushMicrotasks();
  return { ...runtime, adapters };
}

export async function startTestRuntime(options) {
  return startRuntimeOn(await createTestAdapters(options));
}

export function restartTestRuntime(adapters) {
  killProcess(adapters);
  return startRuntimeOn(adapters);
}
