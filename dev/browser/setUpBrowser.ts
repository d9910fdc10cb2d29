import './preview.css';
import { TextInput } from 'react-native';
import { devSettingsStore } from '../settings/devSettingsStore';
import { emulateScrollLock } from './emulateScrollLock';
import { applyUrlSettings } from './urlSettings';

declare global {
  interface Window {
    /** Lets a script change settings without a reload. `query` has the syntax of the URL parameters. */
    applyDevSettings: (query: string) => void;
  }
}

export function setUpBrowser(): void {
  // BottomSheetTextInput calls this function on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });

  emulateScrollLock();

  window.applyDevSettings = applyUrlSettings;

  // On a wide window, the panel and the app are separate documents that share localStorage.
  window.addEventListener('storage', ({ key }) => {
    if (key === devSettingsStore.persist.getOptions().name) void devSettingsStore.persist.rehydrate();
  });
}
