import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from './DevSettings';

/** Holds the defaults until `persist.rehydrate()` resolves. Each `setState` saves all settings. */
export const devSettingsStore = createStore<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: 'dev-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
