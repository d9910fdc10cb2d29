import { daysInWeek } from 'date-fns/constants';
import { type ClockTime, createClockTime, toClockTime } from '../dates/clockTime';
import { addDaysToIsoDate, type IsoDate, toIsoDate } from '../dates/isoDate';
import { getCalendarDateForToday } from '../dates/plannerDate';
import { getNextOccurrenceDate } from '../recurrence/getNextOccurrenceDate';
import { type RepeatRule, WEEKDAYS } from '../recurrence/RepeatRule';
import type { DayPeriod } from './findDayPeriod';
import type { PhraseValues, ReferenceTime, TypedTime } from './Phrase';
import type { QuickAddResult } from './QuickAddResult';

const HOURS_PER_HALF_DAY = 12;
/** Without other evidence, "at 6" is 18:00 and "at 7" is 07:00. */
const EARLIEST_ASSUMED_AM_HOUR = 7;
const NIGHT_END_TIME: ClockTime = '05:00';

interface ScheduleValues extends Pick<
  PhraseValues,
  'typedDate' | 'typedTime' | 'impliedDate' | 'repeatRule'
> {
  dayPeriod?: DayPeriod;
}

interface ScheduleReference extends ReferenceTime {
  dayStartHour: number;
}

type Schedule = Pick<QuickAddResult, 'dueDate' | 'dueTime' | 'repeatRule'>;

/** Combines the date, time and repeat phrases. The result has no key for a field without a value. */
export function resolveSchedule(values: ScheduleValues, reference: ScheduleReference): Schedule {
  const { typedTime, repeatRule, dayPeriod } = values;
  const untimedSchedule = resolveUntimedSchedule(values, reference.today);
  if (!typedTime) return untimedSchedule;

  const dueTime = resolveTime(typedTime, values, reference);
  // "Friday at midnight" and "every Friday night at 1" fall on Saturday's calendar date.
  if (untimedSchedule.dueDate && dayPeriod === 'night' && dueTime < NIGHT_END_TIME) {
    const dueDate = addDaysToIsoDate(untimedSchedule.dueDate, 1);
    return repeatRule ? { dueDate, dueTime, repeatRule: advanceWeekdays(repeatRule) } : { dueDate, dueTime };
  }
  const dueDate = getFirstScheduledDate(resolveDateAtTime(dueTime, values, reference), values);
  return { ...untimedSchedule, dueDate, dueTime };
}

function resolveUntimedSchedule(values: ScheduleValues, today: IsoDate): Schedule {
  const { typedDate, impliedDate, repeatRule } = values;
  if (!repeatRule) return typedDate ? { dueDate: typedDate.date } : {};
  return { dueDate: getFirstScheduledDate(typedDate?.date ?? impliedDate ?? today, values), repeatRule };
}

/** Returns `rule` with each of its weekdays one day later. */
function advanceWeekdays(rule: RepeatRule): RepeatRule {
  const nextWeekdays = rule.weekdays.map((weekday) => (weekday + 1) % daysInWeek);
  return { ...rule, weekdays: WEEKDAYS.filter((weekday) => nextWeekdays.includes(weekday)) };
}

function resolveTime(typedTime: TypedTime, values: ScheduleValues, reference: ScheduleReference): ClockTime {
  const { hour, minute, isMeridiemCertain } = typedTime;
  if (isMeridiemCertain) return createClockTime(hour, minute);

  const amHour = hour % HOURS_PER_HALF_DAY;
  const amTime = createClockTime(amHour, minute);
  const pmTime = createClockTime(amHour + HOURS_PER_HALF_DAY, minute);
  if (values.dayPeriod === 'night') return amTime < NIGHT_END_TIME ? amTime : pmTime;
  if (values.dayPeriod === 'am' && amHour > 0) return amTime;
  if (values.dayPeriod === 'pm' || amHour < EARLIEST_ASSUMED_AM_HOUR) return pmTime;

  const isForToday = !values.repeatRule && (!values.typedDate || values.typedDate.kind === 'today');
  const currentTime = toClockTime(reference.now);
  return isForToday && amTime < currentTime && currentTime <= pmTime ? pmTime : amTime;
}

function resolveDateAtTime(time: ClockTime, values: ScheduleValues, reference: ScheduleReference): IsoDate {
  const { typedDate, impliedDate, repeatRule } = values;
  const { now, dayStartHour } = reference;
  const dateForToday = getCalendarDateForToday(time, now, dayStartHour);
  const advanceIfPast = (date: IsoDate, dayCount: number): IsoDate =>
    isPast(date, time, now) ? addDaysToIsoDate(date, dayCount) : date;

  if (!typedDate) return impliedDate ?? (repeatRule ? dateForToday : advanceIfPast(dateForToday, 1));
  switch (typedDate.kind) {
    case 'today':
      return dateForToday;
    case 'tomorrow':
      return advanceIfPast(typedDate.date, 1);
    case 'weekday':
      return advanceIfPast(typedDate.date, daysInWeek);
    case 'calendar':
      return typedDate.date;
  }
}

function isPast(date: IsoDate, time: ClockTime, now: Date): boolean {
  return `${date}T${time}` < `${toIsoDate(now)}T${toClockTime(now)}`;
}

/** The interval counts from the first occurrence, so "every other Monday" starts on the coming Monday. */
function getFirstScheduledDate(startDate: IsoDate, { repeatRule }: ScheduleValues): IsoDate {
  return repeatRule ? getNextOccurrenceDate({ ...repeatRule, interval: 1 }, startDate, startDate) : startDate;
}
