import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { CosmeticSlot } from '../../domain/cosmetics/Cosmetic';
import { PressableBase } from '../../ui/primitives/PressableBase';
import { TAB_ROLE } from '../../ui/primitives/tabRole';
import { Typography } from '../../ui/primitives/Typography';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { useIsTextLarge } from '../../ui/theme/useIsTextLarge';
import { SLOT_LABELS } from './slotLabels';

const SLOT_ORDER: CosmeticSlot[] = ['hat', 'scarf', 'glasses', 'character', 'theme'];

interface SlotTabsProps {
  selectedSlot: CosmeticSlot;
  onSelect: (slot: CosmeticSlot) => void;
}

/** The tabs share the screen's width, and scroll when large text makes them wider than that. */
export function SlotTabs({ selectedSlot, onSelect }: SlotTabsProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tabs, isTextLarge && styles.largeTextTabs]}
      >
        {SLOT_ORDER.map((slot) => (
          <PressableBase
            key={slot}
            role={TAB_ROLE}
            label={SLOT_LABELS[slot].tab}
            aria-selected={slot === selectedSlot}
            onPress={() => onSelect(slot)}
            style={styles.tab}
          >
            <View style={[styles.label, slot === selectedSlot && styles.selectedLabel]}>
              <Typography
                variant="label"
                weight="semibold"
                tone={slot === selectedSlot ? 'accent' : 'secondary'}
              >
                {SLOT_LABELS[slot].tab}
              </Typography>
            </View>
          </PressableBase>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  tabs: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  largeTextTabs: { gap: spacing.md },
  tab: { flexGrow: 1, justifyContent: 'center' },
  label: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  selectedLabel: { backgroundColor: colours.accentContainer },
}));
