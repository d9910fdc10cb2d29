import type { Cosmetic, CosmeticSlot, EquippedCosmetics, OwnedCosmetic } from './Cosmetic';
import { getCosmetic } from './cosmeticCatalogue';

export interface Inventory {
  coins: number;
  ownedCosmetics: OwnedCosmetic[];
}

/** Without Pro, a premium item is `lapsed` when it is owned and `premium` when it is not. */
export type CosmeticStatus = 'equipped' | 'owned' | 'lapsed' | 'premium' | 'affordable' | 'unaffordable';

export function getCosmeticStatus(
  cosmetic: Cosmetic,
  { coins, ownedCosmetics }: Inventory,
  isPro: boolean,
): CosmeticStatus {
  const ownedCosmetic = ownedCosmetics.find(({ cosmeticId }) => cosmeticId === cosmetic.id);
  if (cosmetic.isPremium && !isPro) return ownedCosmetic ? 'lapsed' : 'premium';
  if (ownedCosmetic) return ownedCosmetic.equipped ? 'equipped' : 'owned';
  return coins >= cosmetic.coinPrice ? 'affordable' : 'unaffordable';
}

export function toEquippedCosmetics(ownedCosmetics: readonly OwnedCosmetic[]): EquippedCosmetics {
  return Object.fromEntries(
    ownedCosmetics
      .filter(({ equipped }) => equipped)
      .map(({ cosmeticId }) => [getCosmetic(cosmeticId).slot, cosmeticId]),
  );
}

/** Returns the owned items of `slot` with only `equippedId` equipped. Null empties the slot. */
export function assignSlot(
  ownedCosmetics: readonly OwnedCosmetic[],
  slot: CosmeticSlot,
  equippedId: string | null,
): OwnedCosmetic[] {
  return ownedCosmetics
    .filter(({ cosmeticId }) => getCosmetic(cosmeticId).slot === slot)
    .map((ownedCosmetic) => ({ ...ownedCosmetic, equipped: ownedCosmetic.cosmeticId === equippedId }));
}

/** Returns the items that change without Pro: each equipped premium one, unequipped. */
export function unequipPremiumItems(ownedCosmetics: readonly OwnedCosmetic[]): OwnedCosmetic[] {
  return ownedCosmetics
    .filter(({ cosmeticId, equipped }) => equipped && getCosmetic(cosmeticId).isPremium)
    .map((ownedCosmetic) => ({ ...ownedCosmetic, equipped: false }));
}
