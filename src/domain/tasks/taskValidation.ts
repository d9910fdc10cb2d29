import { normalizeSingleLine } from '../text/normalizeText';
import { getLengthError } from '../text/textLength';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MAX_WEIGHT, MIN_WEIGHT } from './Task';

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

/** Returns null for blank `notes`. Removes NUL, at which SQLite's text functions stop reading. */
export function normalizeNotes(notes: string | null): string | null {
  const text = notes?.replaceAll('\0', '') ?? '';
  return text.trim() === '' ? null : text;
}

export function clampWeight(weight: number): number {
  return Math.min(MAX_WEIGHT, Math.max(MIN_WEIGHT, Math.round(weight)));
}
