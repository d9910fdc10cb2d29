import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/spacing';
import { useTabBarClearance } from '../theme/useTabBarClearance';
import { useOverlayState } from './overlayStore';
import { Toast } from './Toast';

/**
 * Positions the toast above the keyboard and the screen's footer or the tab bar, or at the top while it would
 * cover a sheet.
 */
export function ToastHost(): ReactElement | null {
  // Deferred, so that the result of an action paints before its toast mounts.
  const toast = useDeferredValue(useOverlayState((state) => state.toast));
  const footer = useOverlayState((state) => state.footer);
  const isSheetOpen = useOverlayState((state) => state.sheets.length > 0);
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  if (toast === null) return null;

  const bottom = footer ? footer.height + spacing.xs : tabBarClearance;
  const position = isSheetOpen ? { top: insets.top + spacing.sm } : { bottom };
  // Each toast has its own host, because a host that resized would move the toast that is fading out.
  return (
    <KeyboardStickyView
      key={toast.id}
      testID="toast-host"
      enabled={!isSheetOpen}
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
    >
      <Toast {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
});
