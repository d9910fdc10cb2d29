import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDeviceDependencies } from './src/platform/adapters/createDeviceDependencies';

const dependencies = createDeviceDependencies();

// `App` hides the splash screen once its first screen is ready.
preventAutoHideAsync().catch(dependencies.logError);

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { dependencies }),
  );
}

registerRootComponent(Root);
