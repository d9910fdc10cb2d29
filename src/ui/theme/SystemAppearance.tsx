import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useTheme } from './useTheme';

/** Themes Android's navigation bar, and the window background that shows during screen transitions. */
export function SystemAppearance({ onError }: { onError: (error: unknown) => void }): ReactElement {
  const { scheme, colours } = useTheme();

  useEffect(() => {
    setBackgroundColorAsync(colours.background).catch(onError);
  }, [colours.background, onError]);

  return <NavigationBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
