import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { devSettingsStore } from '../settings/devSettingsStore';
import { BillingControls } from './BillingControls';
import { DevPanel } from './DevPanel';
import { DevPanelHandle } from './DevPanelHandle';
import { DevSheet } from './DevSheet';
import { closeOverlay, type OverlayName, overlayStore } from './overlayStore';
import { PermissionControls } from './PermissionControls';

const OVERLAYS: Record<OverlayName, { title: string; content: ReactElement }> = {
  panel: { title: 'Dev panel', content: <DevPanel /> },
  permissions: { title: 'System settings', content: <PermissionControls /> },
  subscription: { title: 'Store subscription', content: <BillingControls /> },
};

/** The layer above the app. It mounts together with `App`, so scripts wait for its test id. */
export function DevOverlays(): ReactElement {
  const isHandleVisible = useStore(devSettingsStore, ({ panel }) => panel === 'visible');
  const overlay = useStore(overlayStore, ({ overlayName }) => overlayName && OVERLAYS[overlayName]);

  return (
    <View testID="dev-overlays" style={[StyleSheet.absoluteFill, styles.layer]}>
      {isHandleVisible && <DevPanelHandle />}
      {overlay && (
        <DevSheet title={overlay.title} onClose={closeOverlay}>
          {overlay.content}
        </DevSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
