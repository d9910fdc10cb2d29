import { MAX_REPEAT_INTERVAL } from '../recurrence/RepeatRule';
import { normalizeSingleLine, removeLoneSurrogates } from '../text/normalizeText';
import { getLengthError } from '../text/textLength';
import {
  MAX_NOTES_LENGTH,
  MAX_REMINDER_OFFSET_MIN,
  MAX_TITLE_LENGTH,
  MAX_WEIGHT,
  MIN_WEIGHT,
  type TaskFields,
} from './Task';
import { formatMinutes } from './taskLabels';

/** Returns the user-facing message for an invalid `title`, otherwise null. */
export function getTitleError(title: string): string | null {
  const normalizedTitle = normalizeSingleLine(title);
  if (normalizedTitle === '') return 'Give the task a title.';
  return getLengthError(normalizedTitle, MAX_TITLE_LENGTH);
}

/** Returns the user-facing message for invalid `notes`, otherwise null. */
export function getNotesError(notes: string): string | null {
  return getLengthError(notes, MAX_NOTES_LENGTH);
}

/** Returns the user-facing message for a reminder or a repeat rule outside its range, otherwise null. */
export function getScheduleError({ reminderOffsetMin, repeatRule }: Partial<TaskFields>): string | null {
  if ((reminderOffsetMin ?? 0) > MAX_REMINDER_OFFSET_MIN) {
    return `A reminder can be up to ${formatMinutes(MAX_REMINDER_OFFSET_MIN)} early.`;
  }
  if (repeatRule && (repeatRule.interval < 1 || repeatRule.interval > MAX_REPEAT_INTERVAL)) {
    return `A task can repeat every 1 to ${MAX_REPEAT_INTERVAL} ${repeatRule.unit}s.`;
  }
  return null;
}

/** Returns null for blank `notes`. Removes NUL, at which SQLite's text functions stop reading. */
export function normalizeNotes(notes: string | null): string | null {
  const text = removeLoneSurrogates(notes ?? '').replaceAll('\0', '');
  return text.trim() === '' ? null : text;
}

export function clampWeight(weight: number): number {
  return Math.min(MAX_WEIGHT, Math.max(MIN_WEIGHT, Math.round(weight)));
}
