import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import type { ColourScheme } from './colours';
import { THEMES } from './Theme';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  appearance: 'system' | ColourScheme;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Native views, such as scroll indicators, text menus and the share sheet, follow this override.
  useEffect(() => {
    if (appearance === 'system') return undefined;
    Appearance.setColorScheme(appearance);
    return () => Appearance.setColorScheme('auto');
  }, [appearance]);

  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
