import { View } from 'react-native';
import { useIsLargeFont } from '../hooks/useIsLargeFont';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createStylesHook } from '../hooks/useStyles';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_REGULAR_OPTION_COUNT = 3;

/** Shows its options in a row, or in a column when the font is large. */
export function SegmentedControl({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}) {
  const styles = useStyles();
  const isRow = !useIsLargeFont();
  const isCompact =
    useIsNarrowWindow() && isRow && options.length > MAX_REGULAR_OPTION_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, isRow && styles.row]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.touchTarget, isRow && styles.equalWidth]}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant={isCompact ? 'caption' : 'label'}
              color={option === value ? 'onPrimary' : 'neutral'}
              isCentered
            >
              {getOptionLabel(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  control: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  touchTarget: {
    minHeight: TOUCH_TARGET,
    padding: 3,
    borderRadius: CONTROL_RADIUS,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: CONTROL_RADIUS - 3,
  },
  selected: { backgroundColor: colors.primary },
}));
