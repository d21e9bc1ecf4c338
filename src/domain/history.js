import { startOfDay } from 'date-fns/startOfDay';
import { groupRecords } from './records';

export const MAX_HISTORY_LENGTH = 500;

export function createHistoryEvent(alert, { id, at }) {
  const { source, packageName, contactKey, patternId, soundId } = alert;
  const { device: target, outcome, reason } = alert;
  return {
    id,
    at,
    source,
    packageName,
    contactKey,
    patternId,
    soundId,
    target,
    outcome,
    reason,
  };
}

/** A null `outcome` or `packageName` matches every event. */
export function filterHistory(history, { outcome, packageName }) {
  return history.filter(
    event =>
      (outcome === null || event.outcome === outcome) &&
      (packageName === null || event.packageName === packageName),
  );
}

/** Returns `{ dayStart, events }` for each local day, in the order of `history`. */
export function groupHistoryByDay(history) {
  const eventsByDay = groupRecords(history, ({ at }) =>
    startOfDay(at).getTime(),
  );
  return Array.from(eventsByDay, ([dayStart, events]) => ({
    dayStart,
    events,
  }));
}

export function listHistoryPackageNames(history) {
  const packageNames = new Set(history.map(event => event.packageName));
  return [...packageNames].filter(packageName => packageName !== null);
}
