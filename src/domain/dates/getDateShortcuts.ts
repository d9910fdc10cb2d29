import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { addDaysToIsoDate, parseIsoDate, toIsoDate, type IsoDate } from './isoDate';

export interface DateShortcut {
  kind: 'today' | 'tomorrow' | 'weekend' | 'nextWeek';
  label: string;
  date: IsoDate;
}

/** The weekend is the first Saturday after `today`, and next week is the first Monday after it. */
export function getDateShortcuts(today: IsoDate): DateShortcut[] {
  const instant = parseIsoDate(today);
  const weekendLabel = isWeekend(instant) ? 'Next weekend' : 'This weekend';
  return [
    { kind: 'today', label: 'Today', date: today },
    { kind: 'tomorrow', label: 'Tomorrow', date: addDaysToIsoDate(today, 1) },
    { kind: 'weekend', label: weekendLabel, date: toIsoDate(nextSaturday(instant)) },
    { kind: 'nextWeek', label: 'Next week', date: toIsoDate(nextMonday(instant)) },
  ];
}
