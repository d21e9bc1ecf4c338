import { millisecondsInMinute } from 'date-fns/constants';
import { getMinutes } from 'date-fns/getMinutes';
import { MAX_LATENESS_MS } from './deadlines';

// One day at the shortest interval.
export const MAX_PAST_CHIME_COUNT = 288;

/**
 * Returns the first local clock multiple of `intervalMin` after `time` that is not
 * in `pastTimes`. Stepping through epoch minutes is right in every zone and across
 * daylight-saving changes, where setting local fields is ambiguous.
 */
export function getNextChimeTime({ intervalMin, pastTimes }, time) {
  let candidate = time - (time % millisecondsInMinute);
  do {
    candidate += millisecondsInMinute;
  } while (
    getMinutes(candidate) % intervalMin !== 0 ||
    pastTimes.includes(candidate)
  );
  return candidate;
}

/** Returns the unplayed chime time at most `MAX_LATENESS_MS` before `now`, or null. */
export function findCurrentChimeTime(schedule, now) {
  const chimeTime = getNextChimeTime(schedule, now - MAX_LATENESS_MS - 1);
  return chimeTime <= now ? chimeTime : null;
}
