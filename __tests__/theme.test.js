import { THEMES } from '../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const PAGE_TEXT_COLORS = [
  'text',
  'secondaryText',
  'accent',
  'neutral',
  'success',
  'warning',
  'error',
];

const TEXT_COLORS_BY_FILL = {
  background: PAGE_TEXT_COLORS,
  card: PAGE_TEXT_COLORS,
  primary: ['onPrimary'],
  destructive: ['onPrimary'],
  accentFill: ['text', 'accent', 'neutral'],
  neutralFill: ['neutral'],
  successFill: ['text', 'success'],
  warningFill: ['text', 'warning'],
  errorFill: ['text', 'error'],
  inverseSurface: ['inverseOnSurface', 'inversePrimary'],
};

// Waveforms, the thumb of a switch, and the icon of the selected tab.
const GRAPHIC_COLORS_BY_FILL = {
  background: ['inactive'],
  card: ['inactive'],
  neutralFill: ['inactive'],
  tabIndicator: ['text'],
};

function listPairs(colorsByFill) {
  return Object.entries(colorsByFill).flatMap(([fillName, colorNames]) =>
    colorNames.map(colorName => [colorName, fillName]),
  );
}

/** Returns the WCAG 2 relative luminance of `hexColor`, which is `#rrggbb`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known contrast of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.keys(THEMES))('the %s theme meets WCAG AA', themeName => {
  const { colors } = THEMES[themeName].paper;

  it.each(listPairs(TEXT_COLORS_BY_FILL))(
    'for text in %s on %s',
    (colorName, fillName) => {
      expect(
        getContrastRatio(colors[colorName], colors[fillName]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(listPairs(GRAPHIC_COLORS_BY_FILL))(
    'for graphics in %s on %s',
    (colorName, fillName) => {
      expect(
        getContrastRatio(colors[colorName], colors[fillName]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
