import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { THEMES, type Theme } from './Theme';
import { useTheme } from './useTheme';

/**
 * Builds the styles once per scheme and returns a hook that selects the current set.
 *
 * @example const useStyles = createThemedStyles(({ colours }) => ({ row: { backgroundColor: colours.surface } }));
 */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(THEMES.light), dark: buildStyles(THEMES.dark) };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
