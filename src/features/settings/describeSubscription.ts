import { formatShortDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { FREE_IMPORTS_PER_MONTH } from '../../domain/quota/importQuota';
import type { SubscriptionSummary } from '../../services/subscription/getSubscriptionSummary';

export function describeSubscription({ status, quota }: SubscriptionSummary, today: IsoDate): string {
  const quotaText = `${quota.remainingCount} of ${FREE_IMPORTS_PER_MONTH} imports left`;
  switch (status.kind) {
    case 'free':
      return `${quotaText}\nResets on ${formatShortDate(quota.resetDate, today)}`;
    case 'active':
      return status.endDate ? `Active until ${formatShortDate(status.endDate, today)}` : 'Active';
    case 'grace':
      return `The store hasn’t confirmed your renewal yet. Pro stays on until ${formatShortDate(status.endDate, today)}.`;
    case 'lapsed':
      return `Pro ended on ${formatShortDate(status.endDate, today)}\n${quotaText}`;
  }
}
