import { suppressAlert } from '../../domain/alert';
import { findSuppressionReason } from '../../domain/suppression';

/** An unknown state counts as off, because the alternative loses the alert. */
export function isDndActive({ notificationListener, logger }) {
  try {
    return notificationListener.isDndActive();
  } catch (error) {
    logger.logError('notificationListener.isDndActive failed', error);
    return false;
  }
}

/** Returns what suppresses `alert` at this instant, or null. */
export function findCurrentSuppression({ adapters, store }, alert) {
  return findSuppressionReason(alert, store.getState(), {
    now: adapters.clock.getTime(),
    isDndActive: isDndActive(adapters),
  });
}

export function applyCurrentSuppression(context, alert) {
  const reason = findCurrentSuppression(context, alert);
  return reason === null ? alert : suppressAlert(alert, reason);
}
