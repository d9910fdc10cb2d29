import {
  MAX_REPEAT_INTERVAL,
  REPEAT_UNITS,
  type RepeatUnit,
  type Weekday,
} from '../../recurrence/RepeatRule';
import {
  COUNT,
  createPhrasePattern,
  createWordPattern,
  DAY_PERIOD,
  FULL_WEEKDAY,
  ORDINAL_SUFFIX,
  parseCount,
  WEEKDAY,
} from '../patterns';
import type { PhraseGroups, PhraseRule, PhraseValues, ReferenceTime } from '../Phrase';
import type { PhraseContext } from '../phraseContext';
import {
  hasPreposition,
  isAdverbial,
  isAdverbialOrLeading,
  isAfterProperNoun,
  isCapitalised,
  isNextToSchedule,
} from '../plausibility';
import { findDateWithDayOfMonth } from './dateValues';
import { findWeekdays } from './findWeekdays';

const EVERY = `(?:every|each)(?: (?<count>other|${COUNT}))?`;
const DAY_GROUP = '(?:weekday|weekend|workday|working day)';
const LIST_SEPARATOR = '(?:,? and |, ?| ?[&/+] ?| )';
const DAY_NAME = `(?:${WEEKDAY}|${DAY_GROUP})s?`;
const DAY_LIST = `(?<days>${DAY_NAME}(?:${LIST_SEPARATOR}${DAY_NAME}){0,6})`;
const PLURAL_DAY = `(?:${FULL_WEEKDAY}|${DAY_GROUP})s`;
const DAY_OF_MONTH = String.raw`(?<day>\d\d?)${ORDINAL_SUFFIX}`;

/** Words that make a frequency one that a `RepeatRule` cannot hold: "twice daily". */
const MULTIPLIER = createWordPattern(String.raw`twice times \d+x bi semi`);

export const REPEAT_RULES: readonly PhraseRule[] = [
  // "every day", "every 2 weeks on Monday"
  createRule(
    `${EVERY} (?<period>day|week|fortnight|month|quarter|year|${DAY_PERIOD})s?(?:(?<=weeks?|fortnight) on ${DAY_LIST})?`,
    parsePeriod,
    isPlausibleFrequency,
  ),
  // "every Tue and Thu", "every other Friday"
  createRule(`${EVERY} ${DAY_LIST}(?: ${DAY_PERIOD})?`, parseWeekdays, isPlausibleFrequency),
  // "on Mondays and Fridays", "weekdays at 9"
  createRule(
    `(?:on )?(?<days>${PLURAL_DAY}(?:${LIST_SEPARATOR}${PLURAL_DAY}){0,6})`,
    parseWeekdays,
    isPlausiblePlural,
  ),
  createRule(
    `(?<period>daily|nightly|weekly|fortnightly|monthly|quarterly|yearly|annually)(?:(?<=weekly|fortnightly) on ${DAY_LIST})?`,
    parsePeriod,
    isPlausibleAdverb,
  ),
  createRule('once a (?<period>day|week|fortnight|month|quarter|year)', parsePeriod, isPlausibleAdverb),
  createRule(`every ${DAY_OF_MONTH}(?! ${WEEKDAY})(?: of the month)?`, parseDayOfMonth, isPlausibleAdverb),
  createRule(
    `(?:on )?(?:the )?${DAY_OF_MONTH} of (?:every|each) month`,
    parseDayOfMonth,
    isPlausibleFrequency,
  ),
];

function createRule(
  body: string,
  parseValues: PhraseRule['parseValues'],
  isPlausible: PhraseRule['isPlausible'],
): PhraseRule {
  return {
    field: 'repeat',
    pattern: createPhrasePattern(body, 'repeats?:?|repeating|once|due'),
    parseValues,
    isPlausible,
  };
}

function parsePeriod({ count, period = '', days = '' }: PhraseGroups): PhraseValues | null {
  const { unit, unitCount } = getPeriodLength(period.toLowerCase());
  return createRepeatValues(unit, unitCount * parseInterval(count), findWeekdays(days));
}

function getPeriodLength(period: string): { unit: RepeatUnit; unitCount: number } {
  if (period.startsWith('fortnight')) return { unit: 'week', unitCount: 2 };
  if (period.startsWith('quarter')) return { unit: 'month', unitCount: 3 };
  if (period === 'annually') return { unit: 'year', unitCount: 1 };
  return { unit: REPEAT_UNITS.find((unit) => period.startsWith(unit)) ?? 'day', unitCount: 1 };
}

function parseWeekdays({ count, days = '' }: PhraseGroups): PhraseValues | null {
  return createRepeatValues('week', parseInterval(count), findWeekdays(days));
}

function parseDayOfMonth({ day }: PhraseGroups, { today }: ReferenceTime): PhraseValues | null {
  const impliedDate = findDateWithDayOfMonth(Number(day), today);
  return impliedDate === null ? null : { ...createRepeatValues('month', 1, []), impliedDate };
}

function parseInterval(count = '1'): number {
  return count.toLowerCase() === 'other' ? 2 : parseCount(count);
}

function createRepeatValues(unit: RepeatUnit, interval: number, weekdays: Weekday[]): PhraseValues | null {
  return interval >= 1 && interval <= MAX_REPEAT_INTERVAL
    ? { repeatRule: { unit, interval, weekdays } }
    : null;
}

/** A capital inside a clause marks a name: "Read Guardian Weekly". */
function isPlausibleFrequency(context: PhraseContext): boolean {
  const isName = isCapitalised(context.phraseText) && context.previousWord !== '';
  return isAdverbialOrLeading(context) && !isName && !MULTIPLIER.test(context.previousWord);
}

/** Rejects the adjective in "Daily standup notes". */
function isPlausibleAdverb(context: PhraseContext): boolean {
  return isPlausibleFrequency(context) && isAdverbial(context);
}

/** Rejects "Book TGI Fridays" and "Read Tuesdays with Morrie". */
function isPlausiblePlural(context: PhraseContext): boolean {
  if (!isAdverbial(context)) return false;
  if (hasPreposition(context)) return true;
  return !isAfterProperNoun(context) && (context.nextWord === '' || isNextToSchedule(context));
}
