import { ActivityIndicator } from 'react-native';
import { createStylesHook, useColors } from '../hooks/useStyles';
import { CONTROL_RADIUS, DISABLED_OPACITY, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  destructive: 'onPrimary',
  outlined: 'text',
  link: 'accent',
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isBusy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      // Without a label, Android keeps "busy" as the name after the busy state ends.
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  filled: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.destructive },
  outlined: { borderWidth: 1, borderColor: colors.fieldBorder },
  link: { flexShrink: 1, paddingHorizontal: 8 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
