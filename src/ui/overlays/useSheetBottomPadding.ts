import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/spacing';

/** A sheet rises by the reported keyboard height, which includes the bottom inset on iOS but not on Android. */
export function useSheetBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return spacing.md + (isKeyboardVisible && Platform.OS === 'ios' ? 0 : bottom);
}
