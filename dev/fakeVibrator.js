export function createFakeVibrator({ clock }) {
  const vibrator = {
    playedSegments: [],
    vibrations: [],
    cancelCount: 0,

    async vibrate(segments) {
      const hasPulse = segments.some(
        (durationMs, index) => index % 2 === 1 && durationMs > 0,
      );
      if (!hasPulse) {
        throw new Error(`segments [${segments}] has no vibration above 0 ms.`);
      }
      vibrator.playedSegments.push(segments);
      vibrator.vibrations.push({ time: clock.getTime(), segments });
    },

    cancel() {
      vibrator.cancelCount += 1;
    },
  };
  return vibrator;
}
