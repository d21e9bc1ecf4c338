import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useColors } from '../hooks/useStyles';

/** A decorative icon; its meaning is always in a nearby text or label. */
export function Icon({ name, size = 22, color = 'secondaryText' }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
