import type { StoreEntitlement } from '../domain/subscription/Entitlement';
import type { Plan } from '../domain/subscription/Plan';

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'pending' | 'cancelled' | 'failed' };

/** The app store. While it is unreachable, `purchase` resolves as `failed` and the other queries reject. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's subscription page. */
  openManagement(): Promise<void>;
}
