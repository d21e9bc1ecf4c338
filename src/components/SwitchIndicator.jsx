import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../hooks/useStyles';
import { PILL_RADIUS } from '../theme';

const THUMB_SIZE = 20;

/** The look of a switch. The touchable around it has the role and the state. */
export function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_SIZE : 0, { duration: 140 }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 2 * THUMB_SIZE + 6,
    padding: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.neutralFill,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.inactive,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
