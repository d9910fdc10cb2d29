import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getMonthKey, type IsoDate, type MonthKey, toIsoDate } from '../dates/isoDate';

export const FREE_IMPORTS_PER_MONTH = 5;

/** The quota of the free tier. It does not limit a Pro user. */
export interface ImportQuota {
  remainingCount: number;
  /** The first day of the next calendar month. */
  resetDate: IsoDate;
}

/** Returns the local calendar month of `now`. The quota ignores the planner's day start. */
export function getQuotaMonthKey(now: Date): MonthKey {
  return getMonthKey(toIsoDate(now));
}

/** `usedCount` exceeds the limit when a subscription ended during the month. */
export function calculateImportQuota(usedCount: number, now: Date): ImportQuota {
  return {
    remainingCount: Math.max(0, FREE_IMPORTS_PER_MONTH - usedCount),
    resetDate: toIsoDate(startOfMonth(addMonths(now, 1))),
  };
}
