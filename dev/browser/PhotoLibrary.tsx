import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { DevButton } from '../panel/DevButton';
import { DEV_PALETTE } from '../panel/devPalette';
import { DevSheet } from '../panel/DevSheet';
import {
  getSamplePagePath,
  SAMPLE_PAGE_IDS,
  SAMPLE_PAGES,
  type SamplePageId,
} from '../sample-pages/samplePages';

type PhotoSelection = SamplePageId | 'file' | 'cancelled';

interface PhotoLibraryState {
  /** Null while the library is closed. */
  onSelect: ((selection: PhotoSelection) => void) | null;
}

const photoLibraryStore = createStore<PhotoLibraryState>(() => ({ onSelect: null }));

export async function openPhotoLibrary(): Promise<PhotoSelection> {
  const selection = await new Promise<PhotoSelection>((onSelect) => photoLibraryStore.setState({ onSelect }));
  photoLibraryStore.setState({ onSelect: null });
  return selection;
}

export function PhotoLibrary(): ReactElement | null {
  const { onSelect } = useStore(photoLibraryStore);
  if (!onSelect) return null;

  return (
    <DevSheet title="Photo library" onClose={() => onSelect('cancelled')}>
      <View style={styles.row}>
        {SAMPLE_PAGE_IDS.map((pageId) => (
          <Pressable
            key={pageId}
            role="button"
            onPress={() => onSelect(pageId)}
            style={({ pressed }) => [styles.item, pressed && styles.pressed]}
          >
            <Image source={{ uri: getSamplePagePath(pageId) }} style={styles.thumbnail} />
            <Text style={styles.label}>{SAMPLE_PAGES[pageId].label}</Text>
          </Pressable>
        ))}
      </View>
      <DevButton label="Choose a file…" onPress={() => onSelect('file')} />
    </DevSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  item: { flex: 1, gap: 6 },
  pressed: { opacity: 0.7 },
  thumbnail: { aspectRatio: 3 / 4, borderRadius: 10 },
  label: { color: DEV_PALETTE.textSecondary, fontSize: 12, textAlign: 'center' },
});
