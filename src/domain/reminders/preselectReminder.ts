import type { TaskFields } from '../tasks/Task';

/** Adds `defaultOffsetMin` to `edits` that give `task` its first time, unless either has set a reminder. */
export function preselectReminder(
  task: Pick<TaskFields, 'dueTime' | 'reminderOffsetMin'>,
  edits: Partial<TaskFields>,
  defaultOffsetMin: number | null,
): Partial<TaskFields> {
  const addsTime = task.dueTime === null && Boolean(edits.dueTime);
  const isReminderSet = task.reminderOffsetMin !== null || edits.reminderOffsetMin !== undefined;
  return addsTime && !isReminderSet ? { ...edits, reminderOffsetMin: defaultOffsetMin } : edits;
}
