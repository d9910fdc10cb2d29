import { minutesInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { type ClockTime, toLocalInstant } from '../dates/clockTime';
import type { IsoDate } from '../dates/isoDate';

export interface ReminderSchedule {
  dueDate: IsoDate;
  dueTime: ClockTime | null;
  reminderOffsetMin: number;
}

/** Whole days of the offset are calendar days, so "1 day before" keeps its time across daylight saving. */
export function getReminderInstant(schedule: ReminderSchedule, untimedReminderTime: ClockTime): Date {
  const dueInstant = toLocalInstant(schedule.dueDate, schedule.dueTime ?? untimedReminderTime);
  const dayCount = Math.floor(schedule.reminderOffsetMin / minutesInDay);
  return subMinutes(subDays(dueInstant, dayCount), schedule.reminderOffsetMin % minutesInDay);
}
