import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from './ThemeProvider';
import { useTheme } from './useTheme';

it.each([
  { appearance: 'system', systemScheme: 'dark', expected: 'dark' },
  { appearance: 'system', systemScheme: 'light', expected: 'light' },
  { appearance: 'light', systemScheme: 'dark', expected: 'light' },
  { appearance: 'dark', systemScheme: 'light', expected: 'dark' },
] as const)(
  'provides $expected for appearance $appearance on a $systemScheme system',
  async ({ appearance, systemScheme, expected }) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);

    const { result } = await renderHook(useTheme, {
      wrapper: ({ children }) => <ThemeProvider appearance={appearance}>{children}</ThemeProvider>,
    });

    expect(result.current.scheme).toBe(expected);
  },
);
