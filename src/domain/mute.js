import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

export const UNMUTED = { muted: false, until: null };

/** A null `durationMin` mutes until the user unmutes. */
export function createMute(durationMin, now) {
  return {
    muted: true,
    until: durationMin === null ? null : addMinutes(now, durationMin).getTime(),
  };
}

/** Compares timestamps, so a timed mute ends on time even when its alarm is late. */
export function isMuted({ muted, until }, now) {
  return muted && (until === null || now < until);
}

/** Returns whether a clock time identifies `until`. An automation command can mute for a week. */
export function endsWithinDay(until, now) {
  return until - now < millisecondsInDay;
}
