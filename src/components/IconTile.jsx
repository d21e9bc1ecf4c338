import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { CONTROL_RADIUS, PILL_RADIUS } from '../theme';
import { Icon } from './Icon';

/** A tone is `accent`, `neutral`, `success`, `warning` or `error`. */
export function IconTile({ icon, tone = 'accent', size = 40, isRound }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[`${tone}Fill`] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  round: { borderRadius: PILL_RADIUS },
});
