import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/spacing';
import { useTabBarClearance } from '../theme/useTabBarClearance';
import { useOverlayState } from './overlayStore';
import { Toast } from './Toast';

/** Positions the toast above the tab bar and the keyboard, or at the top while it would cover a sheet. */
export function ToastHost(): ReactElement {
  const toast = useOverlayState((state) => state.toast);
  const isSheetOpen = useOverlayState((state) => state.sheets.length > 0);
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const position = isSheetOpen ? { top: insets.top + spacing.sm } : { bottom: tabBarClearance };
  return (
    <KeyboardStickyView
      enabled={!isSheetOpen}
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
    >
      {toast && <Toast key={toast.id} {...toast} />}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
});
