import { type DayStart, getPlannerDate } from '../dates/plannerDate';
import { MAX_TITLE_LENGTH } from '../tasks/Task';
import type { AreaName } from './fields/findAreaPhrases';
import { findDayPeriod } from './findDayPeriod';
import { findPhrases } from './findPhrases';
import type { PhraseValues } from './Phrase';
import type { QuickAddField, QuickAddResult } from './QuickAddResult';
import { removeMatches } from './removeMatches';
import { resolveSchedule } from './resolveSchedule';

/** Allows a title of the maximum length together with its details. */
const MAX_PARSED_LENGTH = 2 * MAX_TITLE_LENGTH;

interface QuickAddOptions extends DayStart {
  now: Date;
  areas: readonly AreaName[];
  /** Fields whose words stay in the title. The phrases of the other fields are unaffected. */
  ignoredFields?: readonly QuickAddField[];
}

/**
 * Splits `text` into a title and the details typed in it. A doubtful phrase stays in the title, and so
 * does a text that consists only of details.
 */
export function parseQuickAddText(text: string, options: QuickAddOptions): QuickAddResult {
  const { now, dayStartHour, areas, ignoredFields = [] } = options;
  const unparsedResult = { title: text.trim(), matches: [] };
  if (text.length > MAX_PARSED_LENGTH) return unparsedResult;

  const today = getPlannerDate(now, options);
  const phrases = findPhrases(text.replace(/\s/g, ' '), { now, today }, areas).filter(
    ({ field }) => !ignoredFields.includes(field),
  );
  if (phrases.length === 0) return unparsedResult;

  const title = removeMatches(text, phrases);
  if (title === '') return unparsedResult;

  const { typedDate, typedTime, impliedDate, repeatRule, ...details } = phrases.reduce<PhraseValues>(
    (values, phrase) => ({ ...values, ...phrase.values }),
    {},
  );
  const schedule = resolveSchedule(
    { typedDate, typedTime, impliedDate, repeatRule, dayPeriod: findDayPeriod(text, phrases) },
    { now, today, dayStartHour },
  );
  return {
    title,
    ...schedule,
    ...details,
    matches: phrases.map(({ field, start, end }) => ({ field, start, end })),
  };
}
