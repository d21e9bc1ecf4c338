import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const APP_ICON_SIZE_PX = 144;
const APP_ICON_FONT = '84px MaterialDesignIcons';

export function getIconGlyph(iconName) {
  return String.fromCodePoint(glyphMap[iconName]);
}

/** Resolves to the PNG data URI of a round launcher icon. */
export async function drawAppIcon({ iconName, color }) {
  const glyph = getIconGlyph(iconName);
  await document.fonts.load(APP_ICON_FONT, glyph);

  const canvas = document.createElement('canvas');
  canvas.width = APP_ICON_SIZE_PX;
  canvas.height = APP_ICON_SIZE_PX;
  const center = APP_ICON_SIZE_PX / 2;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = color;
  context.arc(center, center, center, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = '#ffffff';
  context.font = APP_ICON_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(glyph, center, center);
  return canvas.toDataURL();
}
