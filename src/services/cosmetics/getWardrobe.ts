import type { Inventory } from '../../domain/cosmetics/inventory';
import { selectOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import { selectProgress } from '../../repositories/progressRepository';
import type { ServiceContext } from '../ServiceContext';

export interface Wardrobe extends Inventory {
  /** The board on which themes are previewed. */
  activeBoardId: string;
}

export function getWardrobe({ database }: ServiceContext): Promise<Wardrobe> {
  return database.runQuery(async (executor) => {
    const { coins, activeBoardId } = await selectProgress(executor);
    return { coins, activeBoardId, ownedCosmetics: await selectOwnedCosmetics(executor) };
  });
}
