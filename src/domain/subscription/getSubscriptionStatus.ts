import { type IsoDate, toIsoDate } from '../dates/isoDate';
import { type Entitlement, getGracePeriodEnd, isEntitlementActive } from './Entitlement';

export type SubscriptionStatus =
  | { kind: 'free' }
  | { kind: 'active'; endDate: IsoDate | null }
  /** `endDate` is the end of the grace period for `grace`, and of the subscription for `lapsed`. */
  | { kind: 'grace' | 'lapsed'; endDate: IsoDate };

export function getSubscriptionStatus(entitlement: Entitlement | null, now: Date): SubscriptionStatus {
  const isActive = isEntitlementActive(entitlement, now);
  if (!entitlement?.expiresAt) return isActive ? { kind: 'active', endDate: null } : { kind: 'free' };

  const expiry = new Date(entitlement.expiresAt);
  // A refunded subscription is inactive before its expiry.
  if (now <= expiry) return isActive ? { kind: 'active', endDate: toIsoDate(expiry) } : { kind: 'free' };
  return isActive
    ? { kind: 'grace', endDate: toIsoDate(getGracePeriodEnd(entitlement.expiresAt)) }
    : { kind: 'lapsed', endDate: toIsoDate(expiry) };
}
