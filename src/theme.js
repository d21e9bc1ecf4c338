import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const GUTTER = 16;
export const CARD_GAP = 14;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 10;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 48;
export const DISABLED_OPACITY = 0.5;

const DARK_COLORS = {
  background: '#0f172a',
  card: '#1e293b',
  border: '#334155',
  fieldBorder: '#475569',
  text: '#f8fafc',
  secondaryText: '#94a3b8',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  destructive: '#dc2626',
  accent: '#60a5fa',
  accentFill: '#172554',
  accentHalo: 'rgba(59, 130, 246, 0.13)',
  tabIndicator: '#1e3a8a',
  inactive: '#94a3b8',
  neutral: '#cbd5e1',
  neutralFill: '#334155',
  success: '#34d399',
  successFill: '#064e3b',
  warning: '#fbbf24',
  warningFill: '#451a03',
  error: '#f87171',
  errorFill: '#450a0a',
  backdrop: 'rgba(2, 6, 23, 0.72)',
};

const LIGHT_COLORS = {
  ...DARK_COLORS,
  background: '#f1f5f9',
  card: '#ffffff',
  border: '#e2e8f0',
  fieldBorder: '#94a3b8',
  text: '#0f172a',
  secondaryText: '#475569',
  accent: '#1d4ed8',
  accentFill: '#dbeafe',
  tabIndicator: '#dbeafe',
  inactive: '#64748b',
  neutral: '#334155',
  neutralFill: '#e2e8f0',
  success: '#065f46',
  successFill: '#d1fae5',
  warning: '#92400e',
  warningFill: '#fef3c7',
  error: '#b91c1c',
  errorFill: '#fee2e2',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};

// Android picks an asset font by its file name, so each weight is its own family.
const FONTS = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter-Medium', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter-Bold', fontWeight: 'normal' },
};

export const TEXT_VARIANTS = {
  display: {
    ...FONTS.heavy,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: { ...FONTS.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: {
    ...FONTS.heavy,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  barTitle: { ...FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { ...FONTS.bold, fontSize: 15, lineHeight: 20 },
  row: { ...FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { ...FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { ...FONTS.medium, fontSize: 14, lineHeight: 18 },
  detail: { ...FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { ...FONTS.bold, fontSize: 12, lineHeight: 16 },
  cardTitle: {
    ...FONTS.heavy,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

function createTheme(paperTheme, navigationTheme, colors) {
  const paperVariants = Object.entries(paperTheme.fonts).map(([name, font]) => [
    name,
    { ...font, ...FONTS.medium, letterSpacing: 0 },
  ]);
  return {
    paper: {
      ...paperTheme,
      roundness: CONTROL_RADIUS,
      fonts: { ...Object.fromEntries(paperVariants), ...TEXT_VARIANTS },
      colors: {
        ...paperTheme.colors,
        ...colors,
        surface: colors.card,
        onSurface: colors.text,
        outlineVariant: colors.border,
        inverseSurface: DARK_COLORS.neutralFill,
        inverseOnSurface: DARK_COLORS.text,
        inversePrimary: '#93c5fd',
      },
    },
    navigation: {
      ...navigationTheme,
      fonts: FONTS,
      colors: { ...navigationTheme.colors, ...colors },
    },
  };
}

export const THEMES = {
  dark: createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS),
  light: createTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS),
};
