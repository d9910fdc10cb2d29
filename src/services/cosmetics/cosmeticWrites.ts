import type { CosmeticSlot } from '../../domain/cosmetics/Cosmetic';
import { getCosmetic } from '../../domain/cosmetics/cosmeticCatalogue';
import { assignSlot, getCosmeticStatus } from '../../domain/cosmetics/inventory';
import { formatCount } from '../../domain/text/formatCount';
import { ValidationError } from '../../domain/ValidationError';
import { saveOwnedCosmetics, selectOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import { saveProgress, selectProgress } from '../../repositories/progressRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';

/** Charges the item's price and equips it. Does nothing when the item is already owned. */
export async function buyCosmetic(context: ServiceContext, cosmeticId: string): Promise<void> {
  const cosmetic = getCosmetic(cosmeticId);
  const { name, slot, coinPrice } = cosmetic;
  await runWrite(context, async ({ executor, isPro, now }) => {
    const progress = await selectProgress(executor);
    const ownedCosmetics = await selectOwnedCosmetics(executor);
    const { coins } = progress;
    const status = getCosmeticStatus(cosmetic, { coins, ownedCosmetics }, isPro);
    if (status === 'premium') throw new ValidationError(`${name} needs Inktrail Pro.`);
    if (status === 'unaffordable') {
      throw new ValidationError(`You need ${formatCount(coinPrice - coins, 'more coin')} for ${name}.`);
    }
    if (status !== 'affordable') return {};

    const purchase = { cosmeticId, acquiredAt: now.toISOString(), equipped: true };
    await saveProgress(executor, { ...progress, coins: coins - coinPrice });
    await saveOwnedCosmetics(executor, assignSlot([...ownedCosmetics, purchase], slot, cosmeticId));
    return { isIrreversible: true };
  });
}

/** Equips an owned item in place of the one in its slot. */
export async function equipCosmetic(context: ServiceContext, cosmeticId: string): Promise<void> {
  const { name, slot, isPremium } = getCosmetic(cosmeticId);
  await runWrite(context, async ({ executor, isPro }) => {
    const ownedCosmetics = await selectOwnedCosmetics(executor);
    const isOwned = ownedCosmetics.some((ownedCosmetic) => ownedCosmetic.cosmeticId === cosmeticId);
    if (!isOwned) throw new ValidationError(`You don’t own ${name} yet.`);
    if (isPremium && !isPro) throw new ValidationError(`${name} needs Inktrail Pro.`);

    await saveOwnedCosmetics(executor, assignSlot(ownedCosmetics, slot, cosmeticId));
    return { isIrreversible: true };
  });
}

/** Returns `slot` to its default. The item stays owned. */
export async function unequipSlot(context: ServiceContext, slot: CosmeticSlot): Promise<void> {
  await runWrite(context, async ({ executor }) => {
    await saveOwnedCosmetics(executor, assignSlot(await selectOwnedCosmetics(executor), slot, null));
    return { isIrreversible: true };
  });
}
