import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { PILL_RADIUS } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusPill({ label, tone, icon }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
  },
});
