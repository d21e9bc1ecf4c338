import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether little text fits on a line, because of a small phone or a large font. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
