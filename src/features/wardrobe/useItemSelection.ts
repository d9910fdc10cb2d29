import { useState } from 'react';
import type { CosmeticSlot, EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { type Inventory, toEquippedCosmetics } from '../../domain/cosmetics/inventory';
import { useIsPro } from '../session';
import { listWardrobeItems, type WardrobeItem } from './listWardrobeItems';

interface ItemSelection {
  slot: CosmeticSlot;
  items: WardrobeItem[];
  /** The item being tried on. */
  selectedItem: WardrobeItem | undefined;
  /** The equipped cosmetics, with `selectedItem` in its slot. */
  previewCosmetics: EquippedCosmetics;
  selectSlot: (slot: CosmeticSlot) => void;
  selectItem: (item: WardrobeItem) => void;
}

export function useItemSelection(inventory: Inventory): ItemSelection {
  const isPro = useIsPro();
  const [slot, setSlot] = useState<CosmeticSlot>('hat');
  const [selection, setSelection] = useState<{ itemId: string | undefined; inventory: Inventory }>();
  const items = listWardrobeItems(slot, inventory, isPro);
  const equippedCosmetics = toEquippedCosmetics(inventory.ownedCosmetics);
  // A selection ends when the inventory changes, so a slow double tap cannot buy an item and then unequip it.
  const selectedItem =
    selection?.inventory === inventory ? items.find(({ id }) => id === selection.itemId) : undefined;

  function selectSlot(nextSlot: CosmeticSlot): void {
    setSlot(nextSlot);
    setSelection(undefined);
  }

  return {
    slot,
    items,
    selectedItem,
    previewCosmetics: selectedItem ? { ...equippedCosmetics, [slot]: selectedItem.id } : equippedCosmetics,
    selectSlot,
    selectItem: (item) => setSelection({ itemId: item.id, inventory }),
  };
}
