import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getDurationMs, listPulses } from '../domain/segments';
import { useStore } from '../hooks/useRuntime';
import { useColors } from '../hooks/useStyles';

// Shorter patterns share this time scale, so that their lengths can be compared.
const DEFAULT_MIN_SCALE_MS = 1400;
const MIN_LONG_PULSE_MS = 300;

function Bars({ pulses, scaleMs, color, radius }) {
  return pulses.map(({ startMs, durationMs }) => (
    <View
      key={startMs}
      style={[
        styles.bar,
        {
          left: `${(100 * startMs) / scaleMs}%`,
          width: `${(100 * durationMs) / scaleMs}%`,
          borderRadius: radius,
          backgroundColor: color,
        },
      ]}
    />
  ));
}

/** Reveals `children` from left to right: a clipping view slides in while they stay in place. */
function ProgressFill({ durationMs, children }) {
  const hiddenPercent = useSharedValue(100);
  const clipStyle = useAnimatedStyle(() => ({
    left: `${-hiddenPercent.get()}%`,
  }));
  const contentStyle = useAnimatedStyle(() => ({
    left: `${hiddenPercent.get()}%`,
  }));

  useEffect(() => {
    hiddenPercent.set(
      withTiming(0, { duration: durationMs, easing: Easing.linear }),
    );
  }, [hiddenPercent, durationMs]);

  return (
    <Animated.View style={[styles.layer, clipStyle]}>
      <Animated.View style={[styles.layer, contentStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

/** Draws a pattern, and fills it while these `segments` play. */
export function Waveform({
  segments,
  color = 'accent',
  width,
  height = 14,
  minScaleMs = DEFAULT_MIN_SCALE_MS,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const playbackStartTime = useStore(({ playback }) =>
    playback?.segments === segments ? playback.startTime : null,
  );
  const pulses = listPulses(segments);
  const scaleMs = Math.max(getDurationMs(segments), minScaleMs);
  const barProps = { pulses, scaleMs, radius: Math.min(height / 3.5, 5) };
  const rhythm = pulses
    .map(({ durationMs }) =>
      durationMs < MIN_LONG_PULSE_MS ? t('waveform.short') : t('waveform.long'),
    )
    .join(', ');

  return (
    <View
      role="img"
      aria-label={t('waveform.description', { count: pulses.length, rhythm })}
      style={[styles.waveform, { width, height }]}
    >
      <View
        style={[styles.baseline, { backgroundColor: colors.neutralFill }]}
      />
      <Bars
        {...barProps}
        color={colors[playbackStartTime === null ? color : 'fieldBorder']}
      />
      {playbackStartTime !== null && (
        <ProgressFill key={playbackStartTime} durationMs={scaleMs}>
          <Bars {...barProps} color={colors.accent} />
        </ProgressFill>
      )}
    </View>
  );
}

/** The waveform at the end of a row. */
export function RowWaveform(props) {
  return <Waveform width="21%" {...props} />;
}

const styles = StyleSheet.create({
  waveform: { justifyContent: 'center', overflow: 'hidden' },
  baseline: { height: 2, borderRadius: 1 },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    overflow: 'hidden',
  },
});
