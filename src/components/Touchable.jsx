import { TouchableRipple } from 'react-native-paper';

/** A pressable area whose ripple is clipped to its border radius. */
export function Touchable({ role = 'button', children, ...props }) {
  return (
    <TouchableRipple borderless role={role} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
