import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useStyles';

const HIGHLIGHT_DURATION_MS = 1500;

function FadingBackground() {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(0, { duration: HIGHLIGHT_DURATION_MS }));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.accentFill },
        fadeStyle,
      ]}
    />
  );
}

/** Briefly tints its parent if `eventTime` has only just passed when it mounts. */
export function ArrivalHighlight({ eventTime }) {
  const { clock } = useServices();
  const [ageMs] = useState(() => clock.getTime() - eventTime);
  return ageMs >= 0 && ageMs < HIGHLIGHT_DURATION_MS && <FadingBackground />;
}
