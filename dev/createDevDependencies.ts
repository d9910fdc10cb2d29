import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createDeviceDependencies } from '../src/platform/adapters/createDeviceDependencies';
import type { Dependencies } from '../src/platform/Dependencies';
import type { KeyValueStore } from '../src/platform/KeyValueStore';
import type { Lifecycle } from '../src/platform/Lifecycle';
import { addBrowserStandIns } from './browser/addBrowserStandIns';
import { devClock } from './devClock';
import { FakeBilling } from './FakeBilling';
import { openOverlay } from './panel/overlayStore';
import { devSettingsStore } from './settings/devSettingsStore';

/** Also emits `foreground` after a setting changes, so the app re-reads its day, permissions and entitlement. */
function wrapLifecycle(lifecycle: Lifecycle): Lifecycle {
  return {
    ...lifecycle,
    subscribe(listener) {
      const unsubscribeFromDevice = lifecycle.subscribe(listener);
      const unsubscribeFromSettings = devSettingsStore.subscribe((settings, previousSettings) => {
        if (!shallow(settings, previousSettings)) listener('foreground');
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromSettings();
      };
    },
  };
}

/** Saves the dev settings again after the app clears the AsyncStorage that they share. */
function wrapKeyValueStore(keyValueStore: KeyValueStore): KeyValueStore {
  return {
    ...keyValueStore,
    async removeAllItems() {
      await keyValueStore.removeAllItems();
      await devSettingsStore.setState({});
    },
  };
}

export function createDevDependencies(): Dependencies {
  const deviceDependencies = createDeviceDependencies();
  const dependencies = Platform.OS === 'web' ? addBrowserStandIns(deviceDependencies) : deviceDependencies;
  return {
    ...dependencies,
    billing: new FakeBilling(devSettingsStore, devClock, () => openOverlay('subscription')),
    clock: devClock,
    keyValueStore: wrapKeyValueStore(dependencies.keyValueStore),
    lifecycle: wrapLifecycle(dependencies.lifecycle),
  };
}
