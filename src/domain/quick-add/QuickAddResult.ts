import type { ClockTime } from '../dates/clockTime';
import type { IsoDate } from '../dates/isoDate';
import type { RepeatRule } from '../recurrence/RepeatRule';
import type { Priority } from '../tasks/Task';

export type QuickAddField = 'date' | 'time' | 'priority' | 'area' | 'reminder' | 'repeat';

/** A recognized phrase: `text.slice(start, end)`, including its preposition. */
export interface QuickAddMatch {
  field: QuickAddField;
  start: number;
  end: number;
}

export interface QuickAddResult {
  title: string;
  /** Also present without a `date` match when a time or a repeat rule implies it. */
  dueDate?: IsoDate;
  dueTime?: ClockTime;
  priority?: Exclude<Priority, 'none'>;
  reminderOffsetMin?: number;
  areaId?: string;
  repeatRule?: RepeatRule;
  /** In text order, without overlaps, and at most one for each field. */
  matches: QuickAddMatch[];
}
