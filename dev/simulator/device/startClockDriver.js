const TICK_INTERVAL_MS = 40;

/**
 * Advances the virtual `clock` in step with real time and calls `onTick` after each
 * step. The returned controls wait for the step in progress, so steps never overlap.
 */
export function startClockDriver(clock, onTick) {
  const getVirtualTime = clock.getMonotonicTime;
  let monotonicOffsetMs = getVirtualTime() - Date.now();
  let lastStep = Promise.resolve();

  // The tap pad measures touches between ticks.
  clock.getMonotonicTime = () =>
    Math.max(getVirtualTime(), Date.now() + monotonicOffsetMs);

  function enqueueStep(runStep) {
    lastStep = lastStep.then(runStep);
    return lastStep;
  }

  async function runTick() {
    await enqueueStep(() =>
      clock.advanceTime(clock.getMonotonicTime() - getVirtualTime()),
    );
    onTick();
    setTimeout(runTick, TICK_INTERVAL_MS);
  }

  setTimeout(runTick, TICK_INTERVAL_MS);

  return {
    /** Returns simulated wall-clock time minus real time. Ticks do not change it. */
    getOffsetMs: () => clock.getTime() - getVirtualTime() + monotonicOffsetMs,

    setTime: timeMs => enqueueStep(() => clock.setTime(timeMs)),

    advanceTime: durationMs =>
      enqueueStep(async () => {
        await clock.advanceTime(durationMs);
        monotonicOffsetMs += durationMs;
      }),
  };
}
