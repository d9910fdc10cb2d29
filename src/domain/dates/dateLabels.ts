import { format } from 'date-fns/format';
import { type ClockTime, parseClockTime } from './clockTime';
import { countDaysBetween, type IsoDate, parseIsoDate } from './isoDate';

const LABELS_BY_DAY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats `date` with a date-fns `pattern`. */
export function formatIsoDate(date: IsoDate, pattern: string): string {
  return format(parseIsoDate(date), pattern);
}

/** Returns "3 May", or "3 May 2026" outside the year of `today`. */
export function formatShortDate(date: IsoDate, today: IsoDate): string {
  return formatIsoDate(date, haveEqualYears(date, today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Yesterday", "Today", "Tomorrow", "Fri 21 May", or "21 May 2028" outside the year of `today`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return (
    LABELS_BY_DAY_OFFSET[countDaysBetween(today, date)] ??
    formatIsoDate(date, haveEqualYears(date, today) ? 'EEE d MMM' : 'd MMM yyyy')
  );
}

/** Returns "15:00" or "3:00 PM". */
export function formatClockTime(time: ClockTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const { hour, minute } = parseClockTime(time);
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

function haveEqualYears(first: IsoDate, second: IsoDate): boolean {
  return first.startsWith(second.slice(0, 'YYYY'.length));
}
