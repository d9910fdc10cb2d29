import type { IsoDate } from '../dates/isoDate';
import type { PhraseContext } from './phraseContext';
import type { QuickAddField, QuickAddMatch, QuickAddResult } from './QuickAddResult';

export interface TypedDate {
  date: IsoDate;
  /** The form in which `date` was typed, which decides how it combines with a time. */
  kind: 'today' | 'tomorrow' | 'weekday' | 'calendar';
}

export interface TypedTime {
  hour: number;
  minute: number;
  /** False for "at 5", which can be 05:00 or 17:00. */
  isMeridiemCertain: boolean;
}

export interface PhraseValues extends Pick<
  QuickAddResult,
  'priority' | 'reminderOffsetMin' | 'areaId' | 'repeatRule'
> {
  typedDate?: TypedDate;
  typedTime?: TypedTime;
  /** The date that a time or repeat phrase determines: "in 2 hours", "every 15th". */
  impliedDate?: IsoDate;
}

/** A part of the text that has the form of a detail. `isPlausible` decides whether it is one. */
export interface Phrase extends QuickAddMatch {
  values: PhraseValues;
  isPlausible: (context: PhraseContext) => boolean;
}

export interface ReferenceTime {
  now: Date;
  /** The planner date at `now`. */
  today: IsoDate;
}

/** The named groups of a pattern from `createPhrasePattern`. `body` excludes the preposition. */
export type PhraseGroups = Partial<Record<string, string>>;

export interface PhraseRule {
  field: QuickAddField;
  pattern: RegExp;
  /** Returns null when the groups name no valid value, as in "31 June". */
  parseValues: (groups: PhraseGroups, reference: ReferenceTime) => PhraseValues | null;
  isPlausible: Phrase['isPlausible'];
}
