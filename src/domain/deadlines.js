/** A shorter wait holds a wake lock; this or a longer one uses the alarm. */
export const MIN_ALARM_WAIT_MS = 60000;

/** A chime or repeat that is later than this is logged as failed instead of played. */
export const MAX_LATENESS_MS = 120000;

/** Returns the earliest of `deadlines` that is not null, or null. */
export function findEarliestDeadline(deadlines) {
  const times = deadlines.filter(deadline => deadline !== null);
  return times.length > 0 ? Math.min(...times) : null;
}
