import { toClockTime } from '../../domain/dates/clockTime';
import { formatClockTime, formatRelativeDate } from '../../domain/dates/dateLabels';
import { toIsoDate } from '../../domain/dates/isoDate';
import { getReminderInstant } from '../../domain/reminders/getReminderInstant';
import type { TaskFields } from '../../domain/tasks/Task';
import { useServiceContext, useSession } from '../session';

type ReminderFields = Pick<TaskFields, 'dueDate' | 'dueTime' | 'reminderOffsetMin'>;

/** The formatter returns "Tomorrow at 14:45", "Today at 08:00, already passed", or undefined for no reminder. */
export function useReminderTimeFormatter(): (fields: ReminderFields) => string | undefined {
  const { clock } = useServiceContext();
  const today = useSession((state) => state.today);
  const untimedReminderTime = useSession((state) => state.settings.untimedReminderTime);
  const uses24HourClock = useSession((state) => state.calendarPreferences.uses24HourClock);

  return function formatReminderTime({ dueDate, dueTime, reminderOffsetMin }) {
    if (dueDate === null || reminderOffsetMin === null) return undefined;
    const instant = getReminderInstant({ dueDate, dueTime, reminderOffsetMin }, untimedReminderTime);
    const timeLabel = formatClockTime(toClockTime(instant), uses24HourClock);
    const label = `${formatRelativeDate(toIsoDate(instant), today)} at ${timeLabel}`;
    return instant < clock.getNow() ? `${label}, already passed` : label;
  };
}
