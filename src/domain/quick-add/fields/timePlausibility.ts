import { MONTH, ORDINAL_SUFFIX, TOMORROW, WEEKDAY } from '../patterns';
import type { PhraseContext } from '../phraseContext';
import {
  hasInnerCapital,
  hasPreposition,
  isAdverbial,
  isAdverbialOrLeading,
  isAfterProperNoun,
  isAmount,
  isCapitalised,
  isDetachable,
  isNextToSchedule,
} from '../plausibility';

const DATE_AT_END = new RegExp(
  String.raw`\b(?:${WEEKDAY}|${TOMORROW}|\d\d?${ORDINAL_SUFFIX}? ${MONTH}|${MONTH} \d\d?${ORDINAL_SUFFIX}?)(?: \d{4})? $`,
  'i',
);
const TIME_ZONE = /^(?:UTC|GMT|BST|CES?T|[ECMP][SD]?T)$/;
const RESCHEDULING_VERB = /\b(?:move|change|reschedule|push|shift|switch|postpone)\b/i;
const CLOCK_WORD = /clock|past|morning|afternoon|evening|night/i;

export function isPlausibleTime(context: PhraseContext): boolean {
  // In "Move the call to Friday 3pm" the time belongs to a date that stays in the title.
  if (DATE_AT_END.test(context.textBefore) && !isNextToSchedule(context)) return false;
  if (TIME_ZONE.test(context.nextWord)) return false;
  const isMarked = /^(?:at |@)/i.test(context.phraseText) || isNextToSchedule(context);
  return isMarked ? isDetachable(context) : isAdverbialOrLeading(context);
}

/** In "Move the call from 2pm to 4pm" the two times are not a start and an end. */
export function isPlausibleTimeRange(context: PhraseContext): boolean {
  const isChange = / to /i.test(context.phraseText) && RESCHEDULING_VERB.test(context.textBefore);
  return isPlausibleTime(context) && !isChange;
}

/** "6p" is a time after a date or "at", and otherwise a price. */
export function isPlausibleShortMeridiem(context: PhraseContext): boolean {
  const isMarked = hasPreposition(context) ? !isAmount(context) : isAfterSchedule(context);
  return isMarked && isPlausibleTime(context);
}

/** Rejects verses, prices, paces and versions: "John 3:16", "Pay 12.50", "at 5:30 pace". */
export function isPlausibleDigitalTime(context: PhraseContext): boolean {
  const { phraseText, previousWord } = context;
  if (!isPlausibleTime(context) || !isAdverbialOrLeading(context)) return false;
  if (phraseText.includes('.')) {
    return hasPreposition(context) ? !isAmount(context) : isAfterSchedule(context);
  }
  const isTypicalTime = /\d\d:|:\d[05]/.test(phraseText);
  return isTypicalTime || hasPreposition(context) || previousWord === '';
}

/** A number alone is an hour only after "at" or "by", or with a word such as "o'clock". */
export function isPlausibleHour(context: PhraseContext): boolean {
  if (!isPlausibleTime(context)) return false;
  if (/clock/i.test(context.phraseText)) return isAdverbial(context);
  if (!hasPreposition(context)) return false;
  if (CLOCK_WORD.test(context.phraseText)) return true;
  return isAfterSchedule(context)
    ? isAdverbialOrLeading(context)
    : isAdverbial(context) && !isAmount(context);
}

/** Rejects "High Noon", "Before Midnight" and "midnight snack". */
export function isPlausibleNamedTime(context: PhraseContext): boolean {
  const isName =
    (isCapitalised(context.phraseText) && context.previousWord !== '') ||
    (hasInnerCapital(context) && isAfterProperNoun(context));
  const isMarked = hasPreposition(context) || isNextToSchedule(context);
  return isMarked && !isName && isPlausibleTime(context) && isAdverbialOrLeading(context);
}

/** After a quantity, a duration is a target: "Run 5k in 30 minutes". */
export function isPlausibleDelay(context: PhraseContext): boolean {
  const isAfterQuantity = /\d ?[a-z-]+ $/i.test(context.textBefore);
  return isAdverbialOrLeading(context) && !isAfterQuantity && !hasInnerCapital(context);
}

function isAfterSchedule(context: PhraseContext): boolean {
  return context.previousWord === '' && isNextToSchedule(context);
}
