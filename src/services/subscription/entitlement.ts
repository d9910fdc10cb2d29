import { unequipPremiumItems } from '../../domain/cosmetics/inventory';
import { isEntitlementActive, type StoreEntitlement } from '../../domain/subscription/Entitlement';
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

/** Reads first, because a write would discard the undo of the previous one. */
async function unequipPremiumCosmetics(context: ServiceContext): Promise<void> {
  if (unequipPremiumItems(await context.database.runQuery(selectOwnedCosmetics)).length === 0) return;
  await runWrite(context, async ({ executor }) => {
    await saveOwnedCosmetics(executor, unequipPremiumItems(await selectOwnedCosmetics(executor)));
    return { isIrreversible: true };
  });
}
