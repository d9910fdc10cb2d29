import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Returns true on a phone where artwork must shrink to leave room for the content. */
export function useIsSmallScreen(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
