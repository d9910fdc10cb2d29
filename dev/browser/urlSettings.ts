import { devSettingsStore } from '../settings/devSettingsStore';
import { parseUrlSettings } from '../settings/parseUrlSettings';

export function applyUrlSettings(query: string): void {
  devSettingsStore.setState(parseUrlSettings(query, new Date()));
}

export function clearUrlSettings(): void {
  window.history.replaceState(null, '', window.location.pathname);
}

/** Applies the page's URL parameters once: a reload does not apply them again. */
export function consumeUrlSettings(): void {
  applyUrlSettings(window.location.search);
  clearUrlSettings();
}
