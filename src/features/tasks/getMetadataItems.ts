import type { Area } from '../../domain/areas/Area';
import { formatClockTime, formatRelativeDate } from '../../domain/dates/dateLabels';
import type { IsoDate } from '../../domain/dates/isoDate';
import { isOverdue } from '../../domain/tasks/carry';
import { MIN_WEIGHT, type Task } from '../../domain/tasks/Task';
import { formatMinutes, formatRepeatRule, PRIORITY_LABELS } from '../../domain/tasks/taskLabels';
import { formatCount } from '../../domain/text/formatCount';
import type { IconName } from '../../ui/primitives/Icon';
import type { Tone } from '../../ui/theme/Theme';

export interface MetadataItem {
  icon: IconName;
  text: string;
  /** Spoken after the row's visible text, when `text` has no clear meaning without `icon`. */
  hint?: string;
  tone?: Tone;
}

/** What a list adds to, or leaves out of, a task's own fields. */
export interface MetadataOptions {
  /** A date that the list already states, which the row does not repeat. */
  impliedDate?: IsoDate;
  parentTitle?: string | null;
  showsArea?: boolean;
  hiddenSubtaskCount?: number;
  notesExcerpt?: string | null;
}

interface MetadataContext extends MetadataOptions {
  area: Area;
  today: IsoDate;
  uses24HourClock: boolean;
  hasReminderWarning: boolean;
}

export function getMetadataItems(task: Task, context: MetadataContext): MetadataItem[] {
  const { area, showsArea, parentTitle, hiddenSubtaskCount, notesExcerpt } = context;
  const items = task.status === 'open' ? getPlanItems(task, context) : getClosedItems(task, context);
  if (task.weight > MIN_WEIGHT) items.push({ icon: 'bar-chart', text: `Weight ${task.weight}` });
  if (hiddenSubtaskCount) items.push({ icon: 'list', text: formatCount(hiddenSubtaskCount, 'subtask') });
  if (showsArea) items.push({ icon: area.icon, text: area.name });
  if (parentTitle)
    items.push({ icon: 'corner-down-right', text: parentTitle, hint: `Part of ${parentTitle}` });
  if (notesExcerpt) items.push({ icon: 'align-left', text: notesExcerpt, hint: 'Found in the notes' });
  return items;
}

function getPlanItems(task: Task, context: MetadataContext): MetadataItem[] {
  const { dueDate, dueTime, reminderOffsetMin, repeatRule, carryCount, priority } = task;
  const { today, impliedDate, uses24HourClock, hasReminderWarning } = context;
  const items: MetadataItem[] = [];
  if (dueDate !== null && dueDate !== impliedDate) {
    items.push({
      icon: 'calendar',
      text: formatRelativeDate(dueDate, today),
      tone: getDateTone(task, today),
    });
  }
  if (dueTime !== null) items.push({ icon: 'clock', text: formatClockTime(dueTime, uses24HourClock) });
  if (reminderOffsetMin !== null) items.push(getReminderItem(reminderOffsetMin, hasReminderWarning));
  if (repeatRule) {
    const text = formatRepeatRule(repeatRule);
    items.push({ icon: 'repeat', text, hint: `Repeats ${text}` });
  }
  if (carryCount > 0) items.push({ icon: 'corner-up-right', text: `Carried ${carryCount}×` });
  if (priority !== 'none') {
    const tone = priority === 'high' ? 'danger' : 'secondary';
    const text = PRIORITY_LABELS[priority];
    items.push({ icon: 'flag', text, hint: `${text} priority`, tone });
  }
  return items;
}

/** The date tells the finished occurrences of a repeating task apart. */
function getClosedItems(
  { status, completedDate, nextOccurrenceId }: Task,
  { today }: MetadataContext,
): MetadataItem[] {
  if (status === 'cancelled')
    return [{ icon: 'slash', text: nextOccurrenceId === null ? 'Cancelled' : 'Skipped' }];
  if (completedDate === null || completedDate === today) return [];
  const text = formatRelativeDate(completedDate, today);
  return [{ icon: 'check', text, hint: `Completed ${text}` }];
}

function getDateTone(task: Task, today: IsoDate): Tone {
  if (isOverdue(task, today)) return 'warning';
  return task.dueDate === today ? 'accent' : 'secondary';
}

function getReminderItem(offsetMin: number, hasWarning: boolean): MetadataItem {
  if (hasWarning) return { icon: 'bell-off', text: 'Reminder off', tone: 'warning' };
  if (offsetMin === 0) return { icon: 'bell', text: 'On time', hint: 'Reminder on time' };
  const text = formatMinutes(offsetMin);
  return { icon: 'bell', text, hint: `Reminder ${text} before` };
}
