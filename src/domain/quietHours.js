import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';

function parseMinuteOfDay(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/**
 * Returns the epoch time at which the local clock is `minutes` past 00:00 on the day of
 * `now`. date-fns sets one field at a time, which adds an hour on a day that skips 00:00.
 */
function getWallClockTime(now, minutes) {
  const date = new Date(now);
  date.setHours(0, minutes, 0, 0);
  return date.getTime();
}

function countMinutesSince(timeOfDay, minuteOfDay) {
  return (
    (minuteOfDay - parseMinuteOfDay(timeOfDay) + minutesInDay) % minutesInDay
  );
}

/** Returns the window's length, which is 0 when a bound is null or the bounds are equal. */
export function getQuietDurationMin({ quietStart, quietEnd }) {
  return quietStart === null || quietEnd === null
    ? 0
    : countMinutesSince(quietStart, parseMinuteOfDay(quietEnd));
}

/** Returns whether the local time of `now` is in [quietStart, quietEnd). */
export function isWithinQuietHours(settings, now) {
  const durationMin = getQuietDurationMin(settings);
  if (durationMin === 0) {
    return false;
  }
  const minuteOfDay = getHours(now) * minutesInHour + getMinutes(now);
  return countMinutesSince(settings.quietStart, minuteOfDay) < durationMin;
}

/** Returns `{ start, end }` epoch times of the windows that start from yesterday to `dayCount` days ahead. */
export function listQuietIntervals(settings, now, dayCount) {
  const durationMin = getQuietDurationMin(settings);
  if (durationMin === 0) {
    return [];
  }
  const firstStartMin = parseMinuteOfDay(settings.quietStart) - minutesInDay;
  return Array.from({ length: dayCount + 2 }, (_, dayIndex) => {
    const startMin = firstStartMin + dayIndex * minutesInDay;
    return {
      start: getWallClockTime(now, startMin),
      end: getWallClockTime(now, startMin + durationMin),
    };
  });
}
