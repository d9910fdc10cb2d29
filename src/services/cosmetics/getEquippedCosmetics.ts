import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { getCosmetic } from '../../domain/cosmetics/cosmeticCatalogue';
import { selectOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import type { ServiceContext } from '../ServiceContext';

export async function getEquippedCosmetics({ database }: ServiceContext): Promise<EquippedCosmetics> {
  const ownedCosmetics = await database.runQuery(selectOwnedCosmetics);
  return Object.fromEntries(
    ownedCosmetics
      .filter(({ equipped }) => equipped)
      .map(({ cosmeticId }) => [getCosmetic(cosmeticId).slot, cosmeticId]),
  );
}
