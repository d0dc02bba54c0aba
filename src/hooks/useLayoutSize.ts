import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;

/** Returns whether the system text size is so large that side-by-side layouts should stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Returns whether a label and a control are too wide for one line: large text or a small phone. */
export function useIsNarrowLayout(): boolean {
  const { width } = useWindowDimensions();
  return useHasLargeText() || width < MIN_REGULAR_WIDTH;
}
