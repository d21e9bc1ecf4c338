import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEMES } from '../../src/theme';

/** Returns the app's current theme colours as CSS custom properties, such as `--card`. */
export function useThemeStyle(appStore) {
  const appearance = useStore(appStore, state => state.settings.appearance);
  const systemAppearance = useColorScheme();
  const colorScheme = appearance === 'system' ? systemAppearance : appearance;
  const properties = Object.entries(THEMES[colorScheme].paper.colors).map(
    ([name, color]) => [`--${name}`, color],
  );
  return { ...Object.fromEntries(properties), colorScheme };
}
