import { suppressAlert } from '../../domain/alert';
import { findSuppressionReason } from '../../domain/suppression';

/** Returns what suppresses `alert` at this instant, or null. */
export function findCurrentSuppression({ adapters, store }, alert) {
  return findSuppressionReason(alert, store.getState(), {
    now: adapters.clock.getTime(),
    isDndActive: adapters.notificationListener.isDndActive(),
  });
}

export function applyCurrentSuppression(context, alert) {
  const reason = findCurrentSuppression(context, alert);
  return reason === null ? alert : suppressAlert(alert, reason);
}
