import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MilestoneCelebration } from '../features/adventure';
import { QuickAddProvider } from '../features/quick-add';
import { useServiceContext } from '../features/session';
import { OverlayProvider } from '../ui/overlays/OverlayProvider';
import { useTheme } from '../ui/theme/useTheme';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactElement {
  const { lifecycle } = useServiceContext();
  const { scheme, colours } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } };
  return (
    <NavigationContainer theme={theme} onReady={() => lifecycle.hideSplashScreen()}>
      <OverlayProvider>
        <QuickAddProvider>
          <RootNavigator />
        </QuickAddProvider>
        <MilestoneCelebration />
      </OverlayProvider>
    </NavigationContainer>
  );
}
