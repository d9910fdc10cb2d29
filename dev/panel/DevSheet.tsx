import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DevButton } from './DevButton';
import { DEV_PALETTE } from './devPalette';

interface DevSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function DevSheet({ title, onClose, children }: DevSheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <DevButton label="Close" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: DEV_PALETTE.backdrop },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: DEV_PALETTE.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: 16 },
  title: { color: DEV_PALETTE.text, fontSize: 18, fontWeight: '600' },
  content: { gap: 14, paddingHorizontal: 16, paddingBottom: 16 },
});
