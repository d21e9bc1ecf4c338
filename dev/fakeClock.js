import { flushMicrotasks } from './flushMicrotasks';

const INITIAL_UPTIME_MS = 60 * 60 * 1000;

/** A virtual clock: it moves only in `advanceTime` and `setTime`. */
export function createFakeClock({ eventQueue, startTime }) {
  let monotonicTime = INITIAL_UPTIME_MS;
  let bootTime = startTime - monotonicTime;
  /** Sorted by `dueTime`, which is monotonic; equal times keep their start order. */
  let timers = [];
  let pendingSleepCount = 0;

  function getNextDueTime() {
    const alarmDueTime =
      clock.alarmTime === null ? Infinity : clock.alarmTime - bootTime;
    return Math.min(timers[0]?.dueTime ?? Infinity, alarmDueTime);
  }

  function fireAlarmIfDue() {
    if (clock.alarmTime !== null && clock.alarmTime <= clock.getTime()) {
      clock.alarmTime = null;
      eventQueue.enqueueEvent({ type: 'alarmFired' });
    }
  }

  function fireNextDeadline() {
    monotonicTime = Math.max(monotonicTime, getNextDueTime());
    if (timers.length > 0 && timers[0].dueTime <= monotonicTime) {
      timers.shift().callback();
    } else {
      fireAlarmIfDue();
    }
  }

  const clock = {
    alarmTime: null,

    getTime: () => bootTime + monotonicTime,

    getMonotonicTime: () => monotonicTime,

    sleep(durationMs) {
      if (durationMs <= 0) {
        return Promise.resolve();
      }
      return new Promise(resolve => {
        clock.startTimer(durationMs, () => {
          pendingSleepCount -= 1;
          resolve();
        });
        pendingSleepCount += 1;
      });
    },

    setAlarm(timeMs) {
      clock.alarmTime = timeMs;
      fireAlarmIfDue();
    },

    cancelAlarm() {
      clock.alarmTime = null;
    },

    getPendingSleepCount: () => pendingSleepCount,

    /** Lets other fakes wait without counting as a sleep. Returns the cancel function. */
    startTimer(durationMs, callback) {
      if (!Number.isFinite(durationMs)) {
        throw new TypeError(`durationMs must be finite, got ${durationMs}.`);
      }
      const timer = { dueTime: monotonicTime + durationMs, callback };
      timers.push(timer);
      timers.sort((first, second) => first.dueTime - second.dueTime);
      return () => {
        timers = timers.filter(otherTimer => otherTimer !== timer);
      };
    },

    /** Fires each timer and the alarm at its exact time, in order. */
    async advanceTime(durationMs) {
      const endTime = monotonicTime + durationMs;
      await flushMicrotasks();
      while (getNextDueTime() <= endTime) {
        fireNextDeadline();
        await flushMicrotasks();
      }
      monotonicTime = Math.max(monotonicTime, endTime);
    },

    /** Changes the wall clock only, as the user does in Android's settings. */
    async setTime(timeMs) {
      bootTime = timeMs - monotonicTime;
      eventQueue.enqueueEvent({ type: 'scheduleInvalidated' });
      fireAlarmIfDue();
      await flushMicrotasks();
    },

    handleProcessDeath() {
      timers = [];
      pendingSleepCount = 0;
    },
  };
  return clock;
}
