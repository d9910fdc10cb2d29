import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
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
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
