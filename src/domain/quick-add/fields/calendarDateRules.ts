import { GB } from 'chrono-node/en';
import { parseIsoDate } from '../../dates/isoDate';
import { createPhrasePattern, MONTH, ORDINAL_SUFFIX, WEEKDAY } from '../patterns';
import type { PhraseGroups, PhraseRule, PhraseValues, ReferenceTime } from '../Phrase';
import type { PhraseContext } from '../phraseContext';
import { hasPreposition, isAdverbial, isAmount, isNextToSchedule } from '../plausibility';
import { createDateValues, DATE_PREPOSITION, findDateWithDayOfMonth, parseFutureDate } from './dateValues';
import { findWeekdays } from './findWeekdays';
import { isPlausibleDate } from './isPlausibleDate';

const OPTIONAL_WEEKDAY = `(?:(?<weekday>${WEEKDAY}),? )?`;
const DAY = String.raw`(?:the )?(?<day>\d{1,2})`;
const OPTIONAL_YEAR = String.raw`(?:,? (?<year>(?:19|20)\d\d))?`;
const RANGE_START = new RegExp(String.raw`\b\d\d?${ORDINAL_SUFFIX}? [-–] $`, 'i');
const RANGE_END = new RegExp(String.raw`^ (?:[-–]|to) \d\d?${ORDINAL_SUFFIX}?(?: |$)`, 'i');

export const CALENDAR_DATE_RULES: readonly PhraseRule[] = [
  {
    // "3rd of June", "Thu 3 Jun 2027"
    field: 'date',
    pattern: createPhrasePattern(
      `${OPTIONAL_WEEKDAY}${DAY}${ORDINAL_SUFFIX}? ?(?:of )?(?<month>${MONTH})${OPTIONAL_YEAR}`,
      DATE_PREPOSITION,
    ),
    parseValues: parseMonthNameDate,
    isPlausible: isPlausibleMonthNameDate,
  },
  {
    // "the first of June"
    field: 'date',
    pattern: createPhrasePattern(
      `the (?<day>[a-z-]{3,12}${ORDINAL_SUFFIX}) of (?<month>${MONTH})`,
      DATE_PREPOSITION,
    ),
    parseValues: parseMonthNameDate,
    isPlausible: (context) => isPlausibleDate(context) && !/the [A-Z]/.test(context.phraseText),
  },
  {
    // "June 3", "Sept. 3rd, 2027"
    field: 'date',
    pattern: createPhrasePattern(
      `${OPTIONAL_WEEKDAY}(?<month>${MONTH})[.]? ${DAY}${ORDINAL_SUFFIX}?${OPTIONAL_YEAR}`,
      DATE_PREPOSITION,
    ),
    parseValues: parseMonthNameDate,
    isPlausible: isPlausibleMonthNameDate,
  },
  {
    // "on the 1st", "Friday 14th"
    field: 'date',
    pattern: createPhrasePattern(
      `${OPTIONAL_WEEKDAY}${DAY}${ORDINAL_SUFFIX}(?: of the month)?`,
      DATE_PREPOSITION,
    ),
    parseValues: parseOrdinalDate,
    isPlausible: isPlausibleOrdinalDate,
  },
  {
    // "2027-06-03", "3/6/27", "3.6.2027"
    field: 'date',
    pattern: createPhrasePattern(
      String.raw`20\d\d-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]20\d\d|\d\d?/\d\d?/\d\d`,
      DATE_PREPOSITION,
    ),
    parseValues: parseNumericDate,
    isPlausible: isPlausibleDate,
  },
  {
    // "on 3/6"
    field: 'date',
    pattern: createPhrasePattern(String.raw`(?!24/7)\d\d?/\d\d?`, DATE_PREPOSITION),
    parseValues: parseNumericDate,
    isPlausible: isPlausibleDayAndMonth,
  },
];

function parseMonthNameDate(
  { day = '', month = '', year = '' }: PhraseGroups,
  { today }: ReferenceTime,
): PhraseValues | null {
  return createDateValues(parseFutureDate(`${day} ${month} ${year}`.trim(), today));
}

/** Returns null when the weekday contradicts the day, as in most months for "Friday the 13th". */
function parseOrdinalDate(
  { day, weekday = '' }: PhraseGroups,
  { today }: ReferenceTime,
): PhraseValues | null {
  const date = findDateWithDayOfMonth(Number(day), today);
  if (date === null) return null;
  const isOnWeekday = findWeekdays(weekday).every(
    (typedWeekday) => typedWeekday === parseIsoDate(date).getDay(),
  );
  return isOnWeekday ? createDateValues(date) : null;
}

/** Reads the day before the month, unless only the other order is valid. */
function parseNumericDate({ body = '' }: PhraseGroups, { today }: ReferenceTime): PhraseValues | null {
  return createDateValues(parseFutureDate(body, today, GB));
}

/** Rejects one end of a range of days: "3 - 10 June", "June 3 to 10". */
function isPlausibleMonthNameDate(context: PhraseContext): boolean {
  return (
    isPlausibleDate(context) && !RANGE_START.test(context.textBefore) && !RANGE_END.test(context.textAfter)
  );
}

function isPlausibleOrdinalDate(context: PhraseContext): boolean {
  const hasWeekday = findWeekdays(context.phraseText).length > 0;
  return isPlausibleDate(context) && (hasPreposition(context) || hasWeekday || isNextToSchedule(context));
}

/** Without a preposition, a time or a leading zero, "3/4" is a fraction. */
function isPlausibleDayAndMonth(context: PhraseContext): boolean {
  const hasLeadingZero = /\b0\d/.test(context.phraseText);
  const hasTime = context.adjacentFields.includes('time');
  return isAdverbial(context) && !isAmount(context) && (hasPreposition(context) || hasLeadingZero || hasTime);
}
