import { lightFormat } from 'date-fns/lightFormat';

// No zone has a daylight-saving change on this date.
const REFERENCE_DATE = '2025-01-15';

/** Returns a Date whose local time is `timeOfDay`, which is `HH:mm`. */
export function parseTimeOfDay(timeOfDay) {
  return new Date(`${REFERENCE_DATE}T${timeOfDay}:00`);
}

export function formatClockTime(time, is24HourFormat) {
  return lightFormat(time, is24HourFormat ? 'HH:mm' : 'h:mm a');
}
