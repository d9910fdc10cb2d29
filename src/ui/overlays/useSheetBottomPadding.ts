import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/spacing';

/** Omits the bottom inset while the keyboard covers it, because the sheet then ends at the keyboard's top. */
export function useSheetBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return spacing.md + (isKeyboardVisible ? 0 : bottom);
}
