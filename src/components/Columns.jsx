import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFont } from '../hooks/useIsLargeFont';

/** Lays its children out in two equal columns, or in one when the font is large. */
export function Columns({ children }) {
  const width = useIsLargeFont() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
});
