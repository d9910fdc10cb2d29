import { createStore } from 'zustand';

export type OverlayName = 'panel' | 'permissions' | 'subscription';

export const overlayStore = createStore<{ overlayName: OverlayName | null }>(() => ({ overlayName: null }));

export function openOverlay(overlayName: OverlayName): void {
  overlayStore.setState({ overlayName });
}

export function closeOverlay(): void {
  overlayStore.setState({ overlayName: null });
}
