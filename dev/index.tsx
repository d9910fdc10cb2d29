import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BrowserPreview } from './browser/BrowserPreview';
import { setUpBrowser } from './browser/setUpBrowser';
import { DevApp } from './DevApp';

function PhoneRoot(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DevApp />
    </SafeAreaProvider>
  );
}

function BrowserRoot(): ReactElement {
  return (
    <BrowserPreview>
      <DevApp />
    </BrowserPreview>
  );
}

if (Platform.OS === 'web') {
  setUpBrowser();
  registerRootComponent(BrowserRoot);
} else {
  registerRootComponent(PhoneRoot);
}
