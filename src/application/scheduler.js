import { findEarliestDeadline, MIN_ALARM_WAIT_MS } from '../domain/deadlines';

/**
 * Waits for the earliest deadline of its tasks. A task is `{ getDeadline, run }`:
 * `getDeadline(state)` returns a stored epoch time or null, and `run` must move
 * that deadline before its first `await`.
 */
export function startScheduler({ adapters, store, dispatcher }) {
  const { clock, logger } = adapters;
  const tasks = [];
  let latestWaitId = 0;

  function getEarliestDeadline(state) {
    return findEarliestDeadline(tasks.map(task => task.getDeadline(state)));
  }

  function isDue(task) {
    const deadline = task.getDeadline(store.getState());
    return deadline !== null && deadline <= clock.getTime();
  }

  function runDueTasks() {
    const runs = tasks.filter(isDue).map(task => task.run());
    scheduleWakeUp();
    return Promise.all(runs);
  }

  async function runDueTasksAfter(waitMs, waitId) {
    try {
      await clock.sleep(waitMs);
      if (waitId === latestWaitId) {
        await runDueTasks();
      }
    } catch (error) {
      logger.logError('Running scheduled tasks failed', error);
    }
  }

  function scheduleWakeUp() {
    latestWaitId += 1;
    const deadline = getEarliestDeadline(store.getState());
    if (deadline === null) {
      clock.cancelAlarm();
      return;
    }
    const now = clock.getTime();
    const waitMs = Math.max(deadline - now, 0);
    if (waitMs >= MIN_ALARM_WAIT_MS) {
      clock.setAlarm(deadline);
      return;
    }
    // This alarm fires only if the process dies during the sleep.
    clock.setAlarm(now + waitMs + MIN_ALARM_WAIT_MS);
    runDueTasksAfter(waitMs, latestWaitId);
  }

  dispatcher.addStateHandler(
    state => [getEarliestDeadline(state)],
    scheduleWakeUp,
  );
  dispatcher.addEventHandler(
    ['runtimeStarted', 'appResumed', 'alarmFired', 'scheduleInvalidated'],
    runDueTasks,
  );

  return { addTask: task => tasks.push(task) };
}
