import { formatClockTime, formatRelativeDate } from '../../domain/dates/dateLabels';
import { addDaysToIsoDate, toIsoDate } from '../../domain/dates/isoDate';
import { getReminderInstant } from '../../domain/reminders/getReminderInstant';
import type { ReminderNotification } from '../../platform/Notifications';
import { selectReminders } from '../../repositories/tasks/taskRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the notification of each open task with a reminder, due yesterday or later, earliest first. */
export async function listTaskReminders({
  database,
  session,
  clock,
}: ServiceContext): Promise<ReminderNotification[]> {
  const yesterday = addDaysToIsoDate(toIsoDate(clock.getNow()), -1);
  const rows = await database.runQuery((executor) => selectReminders(executor, yesterday));
  const { settings, calendarPreferences } = session.getState();

  return rows
    .map((row) => ({ ...row, instant: getReminderInstant(row, settings.untimedReminderTime) }))
    .sort((first, second) => first.instant.getTime() - second.instant.getTime())
    .map(({ notificationId, taskId, title, dueDate, dueTime, instant }) => {
      const dateLabel = formatRelativeDate(dueDate, toIsoDate(instant));
      const timeLabel = dueTime && formatClockTime(dueTime, calendarPreferences.uses24HourClock);
      const body = timeLabel ? `${dateLabel} at ${timeLabel}` : dateLabel;
      return { notificationId, taskId, title, body, fireAt: instant.toISOString() };
    });
}
