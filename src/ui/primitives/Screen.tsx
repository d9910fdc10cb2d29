import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/useTheme';
import { useIsScreenFocused } from './useIsScreenFocused';

const DEFAULT_EDGES = ['top'] as const;

interface ScreenProps {
  /**
   * The safe-area insets to pad. Pass `[]` for full-bleed artwork. `ScreenScrollView`, `ActionFooter` and
   * `useTabBarClearance` add the bottom inset themselves.
   */
  edges?: readonly ('top' | 'bottom')[];
  /** The colour of the status bar's text. Defaults to the one that is readable on the background. */
  statusBarStyle?: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  edges = DEFAULT_EDGES,
  statusBarStyle,
  style,
  children,
}: ScreenProps): ReactElement {
  const { scheme, colours } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const screenStyle = {
    flex: 1,
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    backgroundColor: colours.background,
  };
  return (
    <View style={[screenStyle, style]}>
      {isFocused && <StatusBar style={statusBarStyle ?? (scheme === 'dark' ? 'light' : 'dark')} />}
      {children}
    </View>
  );
}
