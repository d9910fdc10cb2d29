import { addMonths } from 'date-fns/addMonths';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { addDaysToIsoDate, countDaysBetween, type IsoDate, parseIsoDate, toIsoDate } from '../dates/isoDate';
import type { RepeatRule } from './RepeatRule';

/**
 * Returns the first date of the schedule that is on or after both `anchorDate` and `earliestDate`.
 * Weeks start on Monday. A month that lacks the anchor's day uses its last day.
 */
export function getNextOccurrenceDate(rule: RepeatRule, anchorDate: IsoDate, earliestDate: IsoDate): IsoDate {
  const minDate = earliestDate > anchorDate ? earliestDate : anchorDate;
  switch (rule.unit) {
    case 'day':
      return getNextDateByDays(rule.interval, anchorDate, minDate);
    case 'week':
      return getNextDateByWeeks(rule, anchorDate, minDate);
    case 'month':
      return getNextDateByMonths(rule.interval, anchorDate, minDate);
    case 'year':
      return getNextDateByMonths(rule.interval * monthsInYear, anchorDate, minDate);
  }
}

function getNextDateByDays(intervalDays: number, anchorDate: IsoDate, minDate: IsoDate): IsoDate {
  const intervalCount = Math.ceil(countDaysBetween(anchorDate, minDate) / intervalDays);
  return addDaysToIsoDate(anchorDate, intervalCount * intervalDays);
}

function getNextDateByWeeks(rule: RepeatRule, anchorDate: IsoDate, minDate: IsoDate): IsoDate {
  const anchorWeekday = parseIsoDate(anchorDate).getDay();
  const anchorMonday = addDaysToIsoDate(anchorDate, -countDaysSinceMonday(anchorWeekday));
  const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [anchorWeekday];
  return weekdays
    .map((weekday) => addDaysToIsoDate(anchorMonday, countDaysSinceMonday(weekday)))
    .map((dateInAnchorWeek) => getNextDateByDays(rule.interval * daysInWeek, dateInAnchorWeek, minDate))
    .reduce((earliest, date) => (date < earliest ? date : earliest));
}

function countDaysSinceMonday(weekday: number): number {
  return (weekday + daysInWeek - 1) % daysInWeek;
}

function getNextDateByMonths(intervalMonths: number, anchorDate: IsoDate, minDate: IsoDate): IsoDate {
  const anchor = parseIsoDate(anchorDate);
  const elapsedMonths = differenceInCalendarMonths(parseIsoDate(minDate), anchor);
  const monthOffset = Math.ceil(elapsedMonths / intervalMonths) * intervalMonths;
  const candidateDate = toIsoDate(addMonths(anchor, monthOffset));
  return candidateDate >= minDate
    ? candidateDate
    : toIsoDate(addMonths(anchor, monthOffset + intervalMonths));
}
