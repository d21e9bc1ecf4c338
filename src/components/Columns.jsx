import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

/** Lays its children out in two equal columns, or in one when the font is large. */
export function Columns({ children, ...props }) {
  const { fontScale } = useWindowDimensions();
  const width = fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid} {...props}>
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
