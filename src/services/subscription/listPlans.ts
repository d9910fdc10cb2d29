import type { Plan } from '../../domain/subscription/Plan';
import { rejectAfterTimeout } from '../../platform/rejectAfterTimeout';
import type { ServiceContext } from '../ServiceContext';

const PLANS_TIMEOUT_MS = 20_000;

/** Returns the store's plans, those with an intro offer first. Rejects when the store does not answer. */
export async function listPlans({ billing, logError }: ServiceContext): Promise<Plan[]> {
  try {
    const plans = await rejectAfterTimeout(billing.getPlans(), PLANS_TIMEOUT_MS);
    return [...plans.filter((plan) => plan.introOffer), ...plans.filter((plan) => !plan.introOffer)];
  } catch (error) {
    logError(error);
    throw error;
  }
}
