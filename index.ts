import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDeviceDependencies } from './src/platform/adapters/createDeviceDependencies';

const dependencies = createDeviceDependencies();

// `App` hides the splash screen once its first screen is ready.
SplashScreen.preventAutoHideAsync().catch(dependencies.logError);
// The splash screen has the system's colour scheme, which can be the opposite of the app's.
SplashScreen.setOptions({ fade: true });

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { dependencies }),
  );
}

registerRootComponent(Root);
