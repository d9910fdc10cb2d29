import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { RepeatRule, RepeatUnit, Weekday } from '../recurrence/RepeatRule';
import { formatCount } from '../text/formatCount';
import type { Priority } from './Task';

export const PRIORITY_LABELS: Record<Priority, string> = {
  none: 'None',
  low: 'Low',
  med: 'Medium',
  high: 'High',
};

export const WEEKDAY_LABELS: Record<Weekday, string> = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const WORKING_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
const WEEKDAYS_FROM_MONDAY: Weekday[] = [...WORKING_WEEKDAYS, 6, 0];

const UNIT_LABELS: Record<RepeatUnit, string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

/** Returns "15 min", "2 hours" or "1 day". */
export function formatMinutes(minuteCount: number): string {
  if (minuteCount % minutesInDay === 0) return formatCount(minuteCount / minutesInDay, 'day');
  if (minuteCount % minutesInHour === 0) return formatCount(minuteCount / minutesInHour, 'hour');
  return `${minuteCount} min`;
}

/** Returns "On time" or "15 min before". */
export function formatReminderOffset(reminderOffsetMin: number): string {
  return reminderOffsetMin === 0 ? 'On time' : `${formatMinutes(reminderOffsetMin)} before`;
}

/** Returns "Daily", "Weekdays", "Tue, Thu", "Every 3 days" or "Every 2 weeks on Mon". */
export function formatRepeatRule({ unit, interval, weekdays }: RepeatRule): string {
  const intervalLabel = interval === 1 ? UNIT_LABELS[unit] : `Every ${formatCount(interval, unit)}`;
  if (weekdays.length === 0) return intervalLabel;

  const sortedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  const weekdayList = sortedWeekdays.map((weekday) => WEEKDAY_LABELS[weekday]).join(', ');
  if (interval > 1) return `${intervalLabel} on ${weekdayList}`;
  return sortedWeekdays.join() === WORKING_WEEKDAYS.join() ? 'Weekdays' : weekdayList;
}
