import type { ServiceContext } from '../ServiceContext';
import { saveStoreAnswer } from './entitlement';

export type StoreOutcome = 'unlocked' | 'pending' | 'cancelled' | 'notFound' | 'failed';

/** Grants Pro only for a completed purchase. Never rejects. */
export async function purchasePlan(context: ServiceContext, planId: string): Promise<StoreOutcome> {
  try {
    const result = await context.billing.purchase(planId);
    if (result.status !== 'purchased') return result.status;
    await saveStoreAnswer(context, result.entitlement);
    return 'unlocked';
  } catch (error) {
    context.logError(error);
    return 'failed';
  }
}

/** Replaces the cached entitlement with the store account's. Never rejects. */
export async function restorePurchases(context: ServiceContext): Promise<StoreOutcome> {
  try {
    await saveStoreAnswer(context, await context.billing.restore());
    return context.session.getState().isPro ? 'unlocked' : 'notFound';
  } catch (error) {
    context.logError(error);
    return 'failed';
  }
}
