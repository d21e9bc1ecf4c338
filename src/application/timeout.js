import { firstValueFrom, race } from 'rxjs';

/** Resolves to the first value of the promise or observable `source`, or to null after `timeoutMs`. */
export function waitWithTimeout(clock, source, timeoutMs) {
  const expiry = clock.sleep(timeoutMs).then(() => null);
  return firstValueFrom(race(source, expiry));
}
