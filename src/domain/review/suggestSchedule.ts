import type { ClockTime } from '../dates/clockTime';
import type { IsoDate } from '../dates/isoDate';
import type { PlannerTime } from '../dates/PlannerTime';
import { parseQuickAddText } from '../quick-add/parseQuickAddText';

const IGNORED_FIELDS = ['priority', 'area', 'reminder', 'repeat'] as const;

export interface ScheduleSuggestion {
  sourceText: string;
  /** `sourceText` without its date and time phrases. */
  title: string;
  /** Null when `sourceText` has only a time, so that the Review's date applies. */
  dueDate: IsoDate | null;
  dueTime: ClockTime | null;
}

/** Returns the date and time written in `sourceText`, or null when it has neither. */
export function suggestSchedule(
  sourceText: string,
  time: Omit<PlannerTime, 'today'>,
): ScheduleSuggestion | null {
  const options = { ...time, areas: [], ignoredFields: IGNORED_FIELDS };
  const { title, dueDate = null, dueTime = null, matches } = parseQuickAddText(sourceText, options);
  if (matches.length === 0) return null;
  const hasDatePhrase = matches.some(({ field }) => field === 'date');
  return { sourceText, title, dueDate: hasDatePhrase ? dueDate : null, dueTime };
}
