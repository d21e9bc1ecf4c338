import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

const POLL_INTERVAL_MS = 1000;

function subscribeToTicks(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the primitive `selectValue(now)`, and renders again only when it changes. */
export function useClockValue(selectValue) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(clock.getTime()),
  );
}

export function useCurrentMinute() {
  return useClockValue(now => now - (now % millisecondsInMinute));
}
