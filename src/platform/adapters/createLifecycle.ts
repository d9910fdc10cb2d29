import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';
import type { Lifecycle, LifecycleEvent } from '../Lifecycle';

export function createLifecycle(): Lifecycle {
  return {
    subscribe: subscribeToAppState,
    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync(),
  };
}

function subscribeToAppState(listener: (event: LifecycleEvent) => void): () => void {
  let previousEvent: LifecycleEvent | null = null;

  const subscription = AppState.addEventListener('change', (status) => {
    // iOS `inactive` counts as background: the app switcher can end the process from that state.
    const event = status === 'active' ? 'foreground' : 'background';
    if (event === previousEvent) return;
    previousEvent = event;
    listener(event);
  });
  return () => subscription.remove();
}
