import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../../src/ui/overlays/OverlayProvider';

/** The `wrapper` for rendering a component that opens a sheet, without the rest of the app. */
export function OverlayWrapper({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <OverlayProvider>{children}</OverlayProvider>
    </GestureHandlerRootView>
  );
}
