import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useColors } from '../hooks/useStyles';

/** `variant` is a key of TEXT_VARIANTS, and `color` is the name of a theme colour. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isLiveRegion,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      // On Android, `aria-live` works on a View but not on a Text.
      accessibilityLiveRegion={isLiveRegion ? 'polite' : undefined}
      style={[{ color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

export function DetailText(props) {
  return <Text variant="detail" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
