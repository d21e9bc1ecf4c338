import { flushMicrotasks } from '../../dev/flushMicrotasks';
import { decodeSlice, getStorageKey } from '../../src/domain/storedSlices';

export function readStoredSlice({ storage }, sliceName) {
  const text = storage.values.get(getStorageKey(sliceName)) ?? null;
  return decodeSlice(sliceName, text).value;
}

/** Returns the start of each phone vibration, in ms after `startTime`. */
export function listVibrationOffsets({ vibrator }, startTime) {
  return vibrator.vibrations.map(({ time }) => time - startTime);
}

export function listWatchRequestTypes({ watchLink }) {
  return watchLink.sentMessages.map(({ type }) => type);
}

export function throwOnNextCall(adapter, methodName) {
  jest.spyOn(adapter, methodName).mockImplementationOnce(() => {
    throw new Error(`Injected failure in ${methodName}.`);
  });
}

/** Suspends the next call of an asynchronous method. Returns the function that lets it execute. */
export function suspendNextCall(adapter, methodName) {
  const originalMethod = adapter[methodName];
  let resumeCall;
  const resumption = new Promise(resolve => {
    resumeCall = resolve;
  });
  jest
    .spyOn(adapter, methodName)
    .mockImplementationOnce((...callArguments) =>
      resumption.then(() => originalMethod(...callArguments)),
    );
  return () => {
    resumeCall();
    return flushMicrotasks();
  };
}
