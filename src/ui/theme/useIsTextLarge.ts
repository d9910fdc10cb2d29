import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns true when the system text size is so large that side-by-side content should stack. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
