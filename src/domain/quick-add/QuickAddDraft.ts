import type { ClockTime } from '../dates/clockTime';
import type { IsoDate } from '../dates/isoDate';
import type { RepeatRule } from '../recurrence/RepeatRule';
import type { Priority } from '../tasks/Task';
import type { QuickAddField } from './QuickAddResult';

/** What the screen beneath Quick Add suggests. */
export interface QuickAddDefaults {
  areaId?: string;
  dueDate?: IsoDate;
  parentId?: string;
}

/** The values chosen in pickers, by field. */
export interface QuickAddChoices {
  date?: IsoDate;
  time?: ClockTime;
  priority?: Priority;
  area?: string;
  /** Null declines the default reminder. */
  reminder?: number | null;
  repeat?: RepeatRule;
}

/** Everything that the user has entered for one task. `resolveDraft` merges it. */
export interface QuickAddDraft {
  text: string;
  defaults: Omit<QuickAddDefaults, 'parentId'>;
  choices: QuickAddChoices;
  parentId: string | null;
  /** The phrases whose chips were removed. Each is title text for as long as `text` contains it. */
  ignoredPhrases: readonly { field: QuickAddField; text: string }[];
  /** The fields whose choice corrected a typed phrase, which therefore stays out of the title. */
  correctedFields: readonly QuickAddField[];
}
