import { getIconGlyph } from '../iconFont';

export function Icon({ name }) {
  return <span className="icon" aria-hidden data-glyph={getIconGlyph(name)} />;
}
