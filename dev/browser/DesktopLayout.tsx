import { type CSSProperties, type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { DEV_PALETTE } from '../panel/devPalette';
import { DevPanel } from '../panel/DevPanel';
import { devSettingsStore } from '../settings/devSettingsStore';
import { clearUrlSettings } from './urlSettings';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MIN_WIDTH_WITH_PANEL = 1000;
const IFRAME_STYLE: CSSProperties = { width: PHONE_WIDTH, maxWidth: '100%', border: 0, borderRadius: 32 };

/** Runs the app in an iframe, so that it measures a phone-sized window, with the dev panel beside it. */
export function DesktopLayout(): ReactElement {
  const { width } = useWindowDimensions();
  const isPanelEnabled = useStore(devSettingsStore, ({ panel }) => panel === 'visible');
  // The iframe receives the URL parameters and applies them.
  const [appUrl] = useState(window.location.href);

  useEffect(() => {
    clearUrlSettings();
    void devSettingsStore.persist.rehydrate();
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.row}>
        <View style={styles.sideColumn} />
        <iframe title="Inktrail" src={appUrl} style={IFRAME_STYLE} />
        <View style={styles.sideColumn}>
          {isPanelEnabled && width >= MIN_WIDTH_WITH_PANEL && (
            <ScrollView
              role="complementary"
              aria-label="Dev panel"
              style={styles.panel}
              contentContainerStyle={styles.panelContent}
            >
              <DevPanel />
            </ScrollView>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', paddingVertical: 16, backgroundColor: DEV_PALETTE.background },
  row: { flex: 1, flexDirection: 'row', maxHeight: PHONE_HEIGHT },
  sideColumn: { flex: 1 },
  panel: { maxWidth: 480, marginHorizontal: 24, borderRadius: 20, backgroundColor: DEV_PALETTE.surface },
  panelContent: { gap: 10, padding: 16 },
});
