import type { EquippedCosmetics } from '../../domain/cosmetics/Cosmetic';
import { getEquippedCosmetics } from '../../services/cosmetics/getEquippedCosmetics';
import { useServiceQuery } from '../session';

const DEFAULT_COSMETICS: EquippedCosmetics = {};

/** Returns undefined while the first read is pending, and the default cosmetics when it failed. */
export function useEquippedCosmetics(): EquippedCosmetics | undefined {
  const { data, isLoadingError } = useServiceQuery(['equippedCosmetics'], getEquippedCosmetics);
  return isLoadingError ? DEFAULT_COSMETICS : data;
}
