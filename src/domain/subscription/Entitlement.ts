import type { IsoInstant } from '../dates/isoDate';

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** The store's answer. */
export interface StoreEntitlement {
  isPro: boolean;
  expiresAt: IsoInstant | null;
}

/** The most recent store answer, cached for offline use. */
export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: IsoInstant;
}

/** Trusts a cached Pro `entitlement` up to and including `expiresAt` + 3 days. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  if (entitlement.expiresAt === null) return true;
  return now <= getGracePeriodEnd(entitlement.expiresAt);
}

export function getGracePeriodEnd(expiresAt: IsoInstant): Date {
  return new Date(Date.parse(expiresAt) + GRACE_PERIOD_MS);
}
