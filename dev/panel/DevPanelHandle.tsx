import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DEV_PALETTE } from './devPalette';
import { openOverlay } from './overlayStore';

export function DevPanelHandle(): ReactElement {
  const insets = useSafeAreaInsets();
  // A phone's status bar consumes touches, so there the handle sits directly below it.
  const position = Platform.OS === 'web' ? { top: 0, height: insets.top } : { top: insets.top };

  return (
    <Pressable
      role="button"
      aria-label="Open dev panel"
      onPress={() => openOverlay('panel')}
      style={[styles.handle, position]}
    >
      <Text style={styles.label}>DEV</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', alignSelf: 'center', justifyContent: 'center' },
  label: {
    paddingHorizontal: 18,
    borderRadius: 9,
    backgroundColor: DEV_PALETTE.control,
    color: DEV_PALETTE.text,
    fontSize: 10,
    fontWeight: '600',
    letterSpacing: 1,
    lineHeight: 18,
  },
});
