import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { spacing } from './spacing';

/** Returns the bottom padding that keeps content clear of the floating tab bar, safe-area inset included. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + layout.tabBarOffset + layout.tabBarHeight + spacing.md;
}
