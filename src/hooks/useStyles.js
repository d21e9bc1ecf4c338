import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { memoizeByReference } from '../domain/memoize';

export function useColors() {
  return useTheme().colors;
}

/** Returns a hook for the style sheet `getStyles(colors)`, which is created once for each theme. */
export function createStylesHook(getStyles) {
  const getStyleSheet = memoizeByReference(colors =>
    StyleSheet.create(getStyles(colors)),
  );
  return function useStyles() {
    return getStyleSheet(useColors());
  };
}
