import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone: `YYYY-MM-DD`. Compares correctly as a string. */
export type IsoDate = string;

/** A UTC instant as `Date.prototype.toISOString` writes it. Compares correctly as a string. */
export type IsoInstant = string;

/** A calendar month: `YYYY-MM`. */
export type MonthKey = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the local calendar date of `instant`. */
export function toIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of `date`. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

export function getMonthKey(date: IsoDate): MonthKey {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addDaysToIsoDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseIsoDate(date), dayCount));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}

/** Returns an empty list when `endDate` is before `startDate`. */
export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const length = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length }, (_, index) => addDaysToIsoDate(startDate, index));
}
