import { View } from 'react-native';
import { createStylesHook } from '../hooks/useStyles';
import { CONTROL_RADIUS, TOUCH_TARGET } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant="label"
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
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  touchTarget: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    padding: 3,
    borderRadius: CONTROL_RADIUS,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderRadius: CONTROL_RADIUS - 3,
  },
  selected: { backgroundColor: colors.primary },
}));
