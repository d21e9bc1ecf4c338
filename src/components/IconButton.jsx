import { createStylesHook } from '../hooks/useStyles';
import { DISABLED_OPACITY, PILL_RADIUS, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'text',
  isOutlined,
  disabled,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        isOutlined && styles.outlined,
        disabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
