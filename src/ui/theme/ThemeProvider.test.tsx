import { render, renderHook } from '@testing-library/react-native';
import { Appearance, useColorScheme } from 'react-native';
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

it('applies an explicit appearance to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await render(<ThemeProvider appearance="dark">{null}</ThemeProvider>);

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('removes the native override when the appearance returns to system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { rerender } = await render(<ThemeProvider appearance="dark">{null}</ThemeProvider>);

  await rerender(<ThemeProvider appearance="system">{null}</ThemeProvider>);

  expect(setColorScheme).toHaveBeenLastCalledWith('auto');
});
