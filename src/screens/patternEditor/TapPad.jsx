import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../hooks/useStyles';
import { CARD_RADIUS, PILL_RADIUS } from '../../theme';

const MAX_HALO_SIZE = 172;
// The pointer moves during a long hold; the default of 10 dp would end the pulse.
const MAX_POINTER_DISTANCE_DP = 200;
// TalkBack users add pulses through these actions instead of holding the pad.
const PULSE_MS_BY_ACTION = { activate: 150, longpress: 500 };

export function TapPad({
  isPressed,
  isFull,
  onPressStart,
  onPressEnd,
  onAddPulse,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_HALO_SIZE, height / 5);
  const instruction = isFull
    ? t('patternEditor.pad.full')
    : t('patternEditor.pad.instruction');
  const gesture = useLongPressGesture({
    enabled: !isFull,
    minDuration: 0,
    maxDistance: MAX_POINTER_DISTANCE_DP,
    runOnJS: true,
    onBegin: onPressStart,
    onFinalize: onPressEnd,
  });
  const pressScale = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed ? 1.1 : 1, { duration: 90 }) }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={`${t('patternEditor.pad.label')}. ${instruction}`}
        aria-disabled={isFull}
        accessibilityActions={[
          { name: 'activate', label: t('patternEditor.pad.addShort') },
          { name: 'longpress', label: t('patternEditor.pad.addLong') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onAddPulse(PULSE_MS_BY_ACTION[nativeEvent.actionName])
        }
        style={[styles.pad, isPressed && styles.pressedPad]}
      >
        <Animated.View style={pressScale}>
          <Halo size={size}>
            <Halo size={size * 0.72}>
              <View
                style={[
                  styles.center,
                  { width: size * 0.46, height: size * 0.46 },
                ]}
              >
                <Icon name="gesture-tap" size={size * 0.22} color="onPrimary" />
              </View>
            </Halo>
          </Halo>
        </Animated.View>
        <Text variant="detail" color="neutral" isCentered>
          {instruction}
        </Text>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  pad: {
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.accentFill,
  },
  pressedPad: { borderColor: colors.accent },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
  },
}));
