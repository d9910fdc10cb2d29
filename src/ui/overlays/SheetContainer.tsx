import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLatch } from '../primitives/useLatch';
import { useOverlayState } from './overlayStore';

const IsPreloadingContext = createContext(false);

interface SheetContainerProps {
  sheetId: string;
  children: ReactNode;
}

/** Hides a sheet until it opens. Reads the store instead of a prop, which would render the whole sheet again. */
export function SheetContainer({ sheetId, children }: SheetContainerProps): ReactElement {
  const isOpen = useOverlayState(({ sheets }) => sheets.some(({ id }) => id === sheetId));
  const isPreloading = !useLatch(isOpen);
  return (
    <IsPreloadingContext value={isPreloading}>
      <View collapsable={false} style={[styles.container, isPreloading && styles.hidden]}>
        {children}
      </View>
    </IsPreloadingContext>
  );
}

/** Returns true inside a sheet that has mounted and not yet opened. */
export function useIsSheetPreloading(): boolean {
  return use(IsPreloadingContext);
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
