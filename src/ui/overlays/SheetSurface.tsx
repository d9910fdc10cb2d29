import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveSheet } from './overlayStore';

interface SheetSurfaceProps {
  sheetId: string;
  title: string;
  children: ReactNode;
}

/** Blocks touches and screen readers while the sheet is covered or closing, so a second tap does nothing. */
export function SheetSurface({ sheetId, title, children }: SheetSurfaceProps): ReactElement {
  const activeSheet = useActiveSheet(sheetId);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!activeSheet}
      onAccessibilityEscape={activeSheet?.requestClose}
      style={[styles.surface, !activeSheet && styles.inactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  // On iOS, 'none' clears `userInteractionEnabled` above an input that is refocused before the sheet reactivates.
  inactive: { pointerEvents: 'box-only' },
});
