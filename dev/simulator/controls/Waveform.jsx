import { getDurationMs, listPulses } from '../../../src/domain/segments';

const WIDTH_PX = 36;
const HEIGHT_PX = 10;
// Without a minimum, one short pulse and one long pulse would look the same.
const MIN_TIMELINE_MS = 1200;

export function Waveform({ segments }) {
  const pixelsPerMs =
    WIDTH_PX / Math.max(getDurationMs(segments), MIN_TIMELINE_MS);
  return (
    <svg className="waveform" width={WIDTH_PX} height={HEIGHT_PX} aria-hidden>
      <rect y={HEIGHT_PX / 2 - 0.5} width={WIDTH_PX} height={1} opacity={0.4} />
      {listPulses(segments).map(({ startMs, durationMs }) => (
        <rect
          key={startMs}
          x={startMs * pixelsPerMs}
          width={durationMs * pixelsPerMs}
          height={HEIGHT_PX}
          rx={1.5}
        />
      ))}
    </svg>
  );
}
