import type { IsoInstant } from '../dates/isoDate';

export const COSMETIC_KINDS = ['avatar', 'theme'] as const;

export const COSMETIC_SLOTS = ['character', 'hat', 'scarf', 'glasses', 'theme'] as const;
export type CosmeticSlot = (typeof COSMETIC_SLOTS)[number];

export interface Cosmetic {
  id: string;
  name: string;
  kind: (typeof COSMETIC_KINDS)[number];
  slot: CosmeticSlot;
  coinPrice: number;
  isPremium: boolean;
}

export interface OwnedCosmetic {
  cosmeticId: string;
  acquiredAt: IsoInstant;
  equipped: boolean;
}

/**
 * The equipped cosmetic id of each slot. An empty slot shows its default, which is not in the
 * catalogue: the fox, the green scarf, no hat, no glasses and the board's own colours.
 */
export type EquippedCosmetics = Partial<Record<CosmeticSlot, string>>;
