import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { DetailText, Text } from './Text';

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  actionLabel,
  onAction,
}) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration ?? (
          <IconTile icon={icon} tone="neutral" size={72} isRound />
        )}
      </View>
      <Text variant="barTitle" role="heading" aria-level={2} isCentered>
        {title}
      </Text>
      {message && <DetailText isCentered>{message}</DetailText>}
      {actionLabel && (
        <Button variant="link" label={actionLabel} onPress={onAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 24,
  },
  illustration: { marginBottom: 8 },
});
