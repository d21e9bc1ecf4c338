import { StyleSheet, View } from 'react-native';
import { DetailText, Text } from './Text';

/** Names the app or person that a screen is about. `children` follow the texts. */
export function SubjectHeader({ image, title, subtitle, children }) {
  return (
    <View style={styles.header}>
      {image}
      <View style={styles.texts}>
        <Text
          variant="headline"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? <DetailText>{subtitle}</DetailText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 2,
  },
  texts: { flex: 1 },
});
