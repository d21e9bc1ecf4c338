import { View } from 'react-native';
import { createStylesHook } from '../hooks/useStyles';
import { PILL_RADIUS, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, trailingIcon, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'neutral';
  return (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
  },
  chip: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: PILL_RADIUS,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
