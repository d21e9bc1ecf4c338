import { Appearance } from 'react-native';

export const systemTheme = {
  /** Applies `dark`, `light` or `system` to what Android draws: the time picker, menus and the navigation bar. */
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
