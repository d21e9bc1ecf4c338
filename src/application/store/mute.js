import { createMute, isMuted, UNMUTED } from '../../domain/mute';

export function createMuteActions(set, get, { clock }) {
  /** A null `durationMin` mutes until `unmuteAlerts`. */
  function muteAlerts({ durationMin }) {
    set({ mute: createMute(durationMin, clock.getTime()) });
  }

  function unmuteAlerts() {
    set({ mute: UNMUTED });
  }

  function toggleMute() {
    if (isMuted(get().mute, clock.getTime())) {
      unmuteAlerts();
    } else {
      muteAlerts({ durationMin: null });
    }
  }

  return { muteAlerts, unmuteAlerts, toggleMute };
}
