import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CosmeticSlot } from '../../domain/cosmetics/Cosmetic';
import { Chip } from '../../ui/primitives/Chip';
import { spacing } from '../../ui/theme/spacing';
import { SLOT_LABELS } from './slotLabels';

const SLOT_ORDER: CosmeticSlot[] = ['hat', 'scarf', 'glasses', 'character', 'theme'];

interface SlotTabsProps {
  selectedSlot: CosmeticSlot;
  onSelect: (slot: CosmeticSlot) => void;
}

export function SlotTabs({ selectedSlot, onSelect }: SlotTabsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {SLOT_ORDER.map((slot) => (
          <Chip
            key={slot}
            role="radio"
            label={SLOT_LABELS[slot].tab}
            isSelected={slot === selectedSlot}
            onPress={() => onSelect(slot)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
