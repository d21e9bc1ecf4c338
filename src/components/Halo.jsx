import { View } from 'react-native';
import { createStylesHook } from '../hooks/useStyles';
import { PILL_RADIUS } from '../theme';

/** A translucent circle around `children`. Nested halos read as a spreading vibration. */
export function Halo({ size, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.halo, { width: size, height: size }]}>{children}</View>
  );
}

const useStyles = createStylesHook(colors => ({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.accentHalo,
  },
}));
