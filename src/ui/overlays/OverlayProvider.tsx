import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog } from './Dialog';
import { createOverlayStore, getTopOverlay, OverlayStoreContext } from './overlayStore';
import { ToastHost } from './ToastHost';

/**
 * Draws sheets, then the dialog, then the toast above `children`. Sheet content mounts here, so every context
 * that it reads must be provided above this component.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  const topOverlay = useStore(store, getTopOverlay);
  const dialog = useStore(store, (state) => state.dialog);

  // The newest listener runs first, so subscribing on open takes precedence over the navigator's.
  useEffect(() => {
    if (Platform.OS !== 'android' || topOverlay === null) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topOverlay.requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [topOverlay]);

  return (
    <OverlayStoreContext value={store}>
      <BottomSheetModalProvider>
        <View aria-hidden={topOverlay !== null} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
      {dialog && <Dialog {...dialog} />}
      <ToastHost />
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
