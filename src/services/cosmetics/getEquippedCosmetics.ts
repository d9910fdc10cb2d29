import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { toEquippedCosmetics } from '../../domain/cosmetics/inventory';
import { selectOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import type { ServiceContext } from '../ServiceContext';

export async function getEquippedCosmetics({ database }: ServiceContext): Promise<EquippedCosmetics> {
  return toEquippedCosmetics(await database.runQuery(selectOwnedCosmetics));
}
