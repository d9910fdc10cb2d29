import type { ImportQuota } from '../../domain/quota/importQuota';
import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '../../domain/subscription/getSubscriptionStatus';
import { getImportQuota } from '../scan/getImportQuota';
import type { ServiceContext } from '../ServiceContext';

export interface SubscriptionSummary {
  status: SubscriptionStatus;
  quota: ImportQuota;
}

export async function getSubscriptionSummary(context: ServiceContext): Promise<SubscriptionSummary> {
  const quota = await getImportQuota(context);
  const status = getSubscriptionStatus(context.session.getState().entitlement, context.clock.getNow());
  return { status, quota };
}
