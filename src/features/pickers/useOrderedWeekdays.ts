import { WEEKDAYS, type Weekday } from '../../domain/recurrence/RepeatRule';
import { useSession } from '../session';

/** Returns the seven weekdays, starting with the phone's first weekday. */
export function useOrderedWeekdays(): Weekday[] {
  const firstWeekday = useSession((state) => state.calendarPreferences.firstWeekday);
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}
