import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { CARD_RADIUS, GUTTER } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  accent: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};
const BORDER_ALPHA_HEX = '66';

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
}) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.banner,
        {
          backgroundColor: colors[`${tone}Fill`],
          borderColor: `${colors[tone]}${BORDER_ALPHA_HEX}`,
        },
      ]}
    >
      <View accessible role="alert" aria-live="polite" style={styles.content}>
        <Icon name={icon} size={24} color={tone} />
        <View style={styles.texts}>
          <Text variant="row">{title}</Text>
          {message && (
            <Text variant="detail" color={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {actionLabel && (
        <Button
          label={actionLabel}
          variant={tone === 'error' ? 'destructive' : 'filled'}
          onPress={onAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  // The button moves to its own line when less than this basis is left.
  content: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1 },
});
