import { View } from 'react-native';
import { createStylesHook } from '../hooks/useStyles';
import { PILL_RADIUS } from '../theme';
import { Text } from './Text';

export function StepList({ steps }) {
  const styles = useStyles();
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <View style={styles.number}>
        <Text variant="caption" color="accent">
          {index + 1}
        </Text>
      </View>
      <Text style={styles.text}>{step}</Text>
    </View>
  ));
}

const useStyles = createStylesHook(colors => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: {
    minWidth: 24,
    alignItems: 'center',
    padding: 4,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1, paddingTop: 2, fontSize: 14, lineHeight: 20 },
}));
