import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { getEquippedCosmetics } from '../../services/cosmetics/getEquippedCosmetics';
import { useServiceQuery } from '../session';

/** Returns undefined until the first read has finished. */
export function useEquippedCosmetics(): EquippedCosmetics | undefined {
  return useServiceQuery(['equippedCosmetics'], getEquippedCosmetics).data;
}
