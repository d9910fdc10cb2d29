import { daysInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import {
  addDaysToIsoDate,
  type DateRange,
  getMonthKey,
  type IsoDate,
  type MonthKey,
  parseIsoDate,
  toIsoDate,
} from '../dates/isoDate';
import type { Weekday } from '../recurrence/RepeatRule';
import type { MomentumDay } from './momentum';

/** The largest number of weeks that one month can overlap. */
const WEEK_COUNT = 6;

export interface WeeklyAverage extends DateRange {
  /** Null for a week without a scored day. */
  average: number | null;
}

export interface MonthSummary {
  monthKey: MonthKey;
  days: MomentumDay[];
  average: number | null;
  /** The latest day with the highest total. Null when no day scored above 0. */
  bestDay: MomentumDay | null;
  /** The number of days with a total above 0. */
  activeDayCount: number;
}

/** Returns the six weeks that end with the month's last week, cut off after `today`. */
export function getHistoryRange(monthKey: MonthKey, today: IsoDate, firstWeekday: Weekday): DateRange {
  const lastDate = getEarlierDate(toIsoDate(endOfMonth(parseIsoDate(`${monthKey}-01`))), today);
  const lastWeekStart = toIsoDate(startOfWeek(parseIsoDate(lastDate), { weekStartsOn: firstWeekday }));
  return {
    startDate: addDaysToIsoDate(lastWeekStart, -(WEEK_COUNT - 1) * daysInWeek),
    endDate: getEarlierDate(getWeekEnd(lastWeekStart), today),
  };
}

/** Averages `days` over the six weeks from `firstWeekStart`. A date without a row does not count. */
export function calculateWeeklyAverages(
  days: readonly MomentumDay[],
  firstWeekStart: IsoDate,
): WeeklyAverage[] {
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addDaysToIsoDate(firstWeekStart, weekIndex * daysInWeek);
    const endDate = getWeekEnd(startDate);
    const weekDays = days.filter(({ date }) => date >= startDate && date <= endDate);
    return { startDate, endDate, average: calculateAverage(weekDays) };
  });
}

/** `days` must be ordered by date, and may extend beyond the month. */
export function summarizeMonth(days: readonly MomentumDay[], monthKey: MonthKey): MonthSummary {
  const monthDays = days.filter(({ date }) => getMonthKey(date) === monthKey);
  const activeDays = monthDays.filter(({ total }) => total > 0);
  const highestTotal = Math.max(...activeDays.map(({ total }) => total));
  return {
    monthKey,
    days: monthDays,
    average: calculateAverage(monthDays),
    bestDay: activeDays.findLast(({ total }) => total === highestTotal) ?? null,
    activeDayCount: activeDays.length,
  };
}

function calculateAverage(days: readonly MomentumDay[]): number | null {
  if (days.length === 0) return null;
  return Math.round(days.reduce((sum, { total }) => sum + total, 0) / days.length);
}

function getWeekEnd(weekStart: IsoDate): IsoDate {
  return addDaysToIsoDate(weekStart, daysInWeek - 1);
}

function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}
