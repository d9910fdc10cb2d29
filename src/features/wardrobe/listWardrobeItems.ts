import type { CosmeticSlot } from '../../domain/cosmetics/Cosmetic';
import { COSMETICS } from '../../domain/cosmetics/cosmeticCatalogue';
import { type CosmeticStatus, getCosmeticStatus, type Inventory } from '../../domain/cosmetics/inventory';
import { SLOT_LABELS } from './slotLabels';

export interface WardrobeItem {
  /** Undefined for the slot's default, which is not in the catalogue. */
  id: string | undefined;
  name: string;
  slot: CosmeticSlot;
  coinPrice: number;
  status: CosmeticStatus;
}

/** Returns the default of `slot`, followed by its catalogue items. */
export function listWardrobeItems(slot: CosmeticSlot, inventory: Inventory, isPro: boolean): WardrobeItem[] {
  const catalogueItems = COSMETICS.filter((cosmetic) => cosmetic.slot === slot).map((cosmetic) => ({
    ...cosmetic,
    status: getCosmeticStatus(cosmetic, inventory, isPro),
  }));
  const defaultItem: WardrobeItem = {
    id: undefined,
    name: SLOT_LABELS[slot].defaultItem,
    slot,
    coinPrice: 0,
    status: catalogueItems.some(({ status }) => status === 'equipped') ? 'owned' : 'equipped',
  };
  return [defaultItem, ...catalogueItems];
}
