import { type ClockTime, parseClockTime } from './clockTime';
import { addDaysToIsoDate, type IsoDate, toIsoDate } from './isoDate';

export const MAX_DAY_START_HOUR = 11;

export interface DayStart {
  dayStartHour: number;
  /** The planner date on which `dayStartHour` last changed. That date stays started. */
  dayStartChangeDate?: IsoDate | null;
}

/** Returns the local calendar date, or the previous date while the hour is below `dayStartHour`. */
export function getPlannerDate(now: Date, { dayStartHour, dayStartChangeDate }: DayStart): IsoDate {
  const calendarDate = toIsoDate(now);
  const hasDayStarted = now.getHours() >= dayStartHour || calendarDate === dayStartChangeDate;
  return hasDayStarted ? calendarDate : addDaysToIsoDate(calendarDate, -1);
}

/**
 * Returns the calendar date meant by "today at `time`". With a 04:00 day start, "today at 01:10"
 * is 11 May both at 22:00 on 10 May and at 01:00 on 11 May.
 */
export function getCalendarDateForToday(time: ClockTime, now: Date, dayStartHour: number): IsoDate {
  const calendarDate = toIsoDate(now);
  const isAfterNextMidnight = parseClockTime(time).hour < dayStartHour && now.getHours() >= dayStartHour;
  return isAfterNextMidnight ? addDaysToIsoDate(calendarDate, 1) : calendarDate;
}
