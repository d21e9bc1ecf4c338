import { StyleSheet, View } from 'react-native';
import { DetailText, Text } from './Text';

/** The title of a tab. `children` are its actions. */
export function TabHeader({ title, subtitle, subtitleIcon, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <View style={styles.subtitle}>
          {subtitleIcon}
          <DetailText style={styles.titles}>{subtitle}</DetailText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 2,
  },
  titles: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
