import type { CosmeticSlot } from '../../domain/cosmetics/Cosmetic';

interface SlotLabels {
  tab: string;
  /** The name of what an empty slot shows. */
  defaultItem: string;
  equipVerb: string;
  equipped: string;
  unequip: string;
}

const ACCESSORY_LABELS = { equipVerb: 'Wear', equipped: 'Wearing' };
const APPEARANCE_LABELS = { equipVerb: 'Switch to', equipped: 'In use' };

export const SLOT_LABELS: Record<CosmeticSlot, SlotLabels> = {
  hat: { ...ACCESSORY_LABELS, tab: 'Hats', defaultItem: 'No hat', unequip: 'Take off hat' },
  scarf: { ...ACCESSORY_LABELS, tab: 'Scarves', defaultItem: 'Green scarf', unequip: 'Back to Green scarf' },
  glasses: { ...ACCESSORY_LABELS, tab: 'Glasses', defaultItem: 'No glasses', unequip: 'Take off glasses' },
  character: { ...APPEARANCE_LABELS, tab: 'Avatars', defaultItem: 'Fox', unequip: 'Back to Fox' },
  theme: { ...APPEARANCE_LABELS, tab: 'Themes', defaultItem: 'No theme', unequip: 'Remove theme' },
};
