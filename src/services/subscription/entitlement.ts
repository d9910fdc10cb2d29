import type { OwnedCosmetic } from '../../domain/cosmetics/Cosmetic';
import { getCosmetic } from '../../domain/cosmetics/cosmeticCatalogue';
import { isEntitlementActive, type StoreEntitlement } from '../../domain/subscription/Entitlement';
import type { SqlExecutor } from '../../platform/Database';
import { saveOwnedCosmetics, selectOwnedCosmetics } from '../../repositories/ownedCosmeticRepository';
import { STORED_ENTITLEMENT, writeStoredValue } from '../../repositories/storedValues';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';

/** Asks the store for the entitlement. Without an answer the cached one applies. Never rejects. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const { billing, session, logError } = context;
  const cachedEntitlement = session.getState().entitlement;
  // The grace period must also end while the store never responds.
  updateIsPro(context);
  try {
    const answer = await billing.getEntitlement();
    // A late negative answer must not revoke a purchase or restore that finished meanwhile.
    const isStale = !answer.isPro && session.getState().entitlement !== cachedEntitlement;
    if (!isStale) await saveStoreAnswer(context, answer);
  } catch (error) {
    logError(error);
    await applyEntitlement(context);
  }
}

/** Replaces the cached entitlement at once. Never rejects: a paid purchase holds even if caching fails. */
export async function saveStoreAnswer(context: ServiceContext, answer: StoreEntitlement): Promise<void> {
  const { clock, session, storageQueue, keyValueStore, logError } = context;
  const entitlement = { ...answer, lastCheckedAt: clock.getNow().toISOString() };
  session.setState({ entitlement });
  await Promise.all([
    applyEntitlement(context),
    storageQueue
      .enqueue(() => writeStoredValue(keyValueStore, STORED_ENTITLEMENT, entitlement))
      .catch(logError),
  ]);
}

function updateIsPro({ session, clock }: ServiceContext): void {
  session.setState(({ entitlement }) => ({ isPro: isEntitlementActive(entitlement, clock.getNow()) }));
}

async function applyEntitlement(context: ServiceContext): Promise<void> {
  updateIsPro(context);
  if (!context.session.getState().isPro) await unequipPremiumCosmetics(context).catch(context.logError);
}

async function unequipPremiumCosmetics(context: ServiceContext): Promise<void> {
  if ((await context.database.runQuery(findEquippedPremiumCosmetics)).length === 0) return;
  await runWrite(context, async ({ executor }) => {
    const cosmetics = await findEquippedPremiumCosmetics(executor);
    const unequippedCosmetics = cosmetics.map((cosmetic) => ({ ...cosmetic, equipped: false }));
    await saveOwnedCosmetics(executor, unequippedCosmetics);
    return { isIrreversible: true };
  });
}

async function findEquippedPremiumCosmetics(executor: SqlExecutor): Promise<OwnedCosmetic[]> {
  const cosmetics = await selectOwnedCosmetics(executor);
  return cosmetics.filter(({ cosmeticId, equipped }) => equipped && getCosmetic(cosmeticId).isPremium);
}
