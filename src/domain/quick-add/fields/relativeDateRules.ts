import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { isWeekend } from 'date-fns/isWeekend';
import { addDaysToIsoDate, type IsoDate, parseIsoDate, toIsoDate } from '../../dates/isoDate';
import { COUNT, createPhrasePattern, DAY_PERIOD, TOMORROW, WEEKDAY } from '../patterns';
import type { PhraseGroups, PhraseRule } from '../Phrase';
import type { PhraseContext } from '../phraseContext';
import { hasInnerCapital, isAfterProperNoun, isCapitalised, isDetachable } from '../plausibility';
import { createDateValues, RELATIVE_DATE_PREPOSITION, parseFutureDate } from './dateValues';
import { isPlausibleDate } from './isPlausibleDate';

const END_OF = '(?:(?:at )?the |at )?end of (?:the |this )?';

export const RELATIVE_DATE_RULES: readonly PhraseRule[] = [
  {
    field: 'date',
    pattern: createPhrasePattern(
      `(?:later )?(?:today|tdy|tonight|tonite|this ${DAY_PERIOD})`,
      RELATIVE_DATE_PREPOSITION,
    ),
    parseValues: (_, { today }) => createDateValues(today, 'today'),
    isPlausible: (context) => isPlausibleAdverb(context) && !isEndOfName(context),
  },
  {
    field: 'date',
    pattern: createPhrasePattern(`eod|${END_OF}day`, RELATIVE_DATE_PREPOSITION),
    parseValues: (_, { today }) => createDateValues(today, 'today'),
    isPlausible: isPlausiblePeriod,
  },
  {
    field: 'date',
    pattern: createPhrasePattern(
      `(?:first thing )?${TOMORROW}(?: ${DAY_PERIOD})?`,
      RELATIVE_DATE_PREPOSITION,
    ),
    parseValues: (_, { today }) => createDateValues(addDaysToIsoDate(today, 1), 'tomorrow'),
    isPlausible: isPlausibleAdverb,
  },
  createPeriodRule(`(?:the )?day after ${TOMORROW}`, (_, today) => addDaysToIsoDate(today, 2)),
  createPeriodRule('next (?:week|month|year)', ({ body = '' }, today) => parseFutureDate(body, today)),
  createPeriodRule(
    `(?:in|within) (?<amount>${COUNT}|a couple(?: of)?|a) (?<unit>day|week|wk|fortnight|month|year)s?(?:['’]?s? time)?`,
    parseOffsetDate,
  ),
  createPeriodRule(
    `(?<amount>${COUNT}|a) (?<unit>day|week|month|year)s? from (?:now|today)`,
    parseOffsetDate,
  ),
  {
    field: 'date',
    pattern: createPhrasePattern(
      `(?:in )?(?<amount>${COUNT}|a) (?<unit>week)s? (?:on|from) (?<start>${WEEKDAY}|tomorrow)`,
      RELATIVE_DATE_PREPOSITION,
    ),
    parseValues: (groups, { today }) => {
      const startDate = parseFutureDate(groups.start ?? '', today);
      return createDateValues(startDate && parseOffsetDate(groups, startDate));
    },
    isPlausible: isPlausibleDate,
  },
  createPeriodRule('(?:this|(?<next>next)|(?:at|on|over|by) the) weekend', parseWeekendDate),
  createPeriodRule(`${END_OF}(?<next>next )?week|eow`, ({ next = 'this ' }, today) =>
    parseFutureDate(`${next}friday`, today),
  ),
  createPeriodRule(`${END_OF}(?<next>next )?month|month end|eom`, ({ next }, today) =>
    toIsoDate(endOfMonth(addMonths(parseIsoDate(today), next ? 1 : 0))),
  ),
  createPeriodRule(`${END_OF}year`, (_, today) => toIsoDate(endOfYear(parseIsoDate(today)))),
];

function createPeriodRule(
  body: string,
  parseDate: (groups: PhraseGroups, today: IsoDate) => IsoDate | null,
): PhraseRule {
  return {
    field: 'date',
    pattern: createPhrasePattern(body, RELATIVE_DATE_PREPOSITION),
    parseValues: (groups, { today }) => createDateValues(parseDate(groups, today)),
    isPlausible: isPlausiblePeriod,
  };
}

function parseOffsetDate({ amount = '', unit = '' }: PhraseGroups, today: IsoDate): IsoDate | null {
  const duration = `${amount} ${unit}`.replace(/a fortnight/i, '2 weeks').replace(/wk/i, 'week');
  return parseFutureDate(`in ${duration}`, today);
}

function parseWeekendDate({ next }: PhraseGroups, today: IsoDate): IsoDate | null {
  if (next) return parseFutureDate('next saturday', today);
  return isWeekend(parseIsoDate(today)) ? today : parseFutureDate('this saturday', today);
}

/** A capital after the first word marks a name: "Around the World in 80 Days". */
function isPlausiblePeriod(context: PhraseContext): boolean {
  const isName = hasInnerCapital(context) && !/^(?:this|next|by|due) /i.test(context.phraseText);
  return isPlausibleDate(context) && !isName;
}

/** "Today" and "tomorrow" are dates in any position, unless they start a name: "Tomorrow Never Dies". */
function isPlausibleAdverb(context: PhraseContext): boolean {
  const isStartOfName = isCapitalised(context.phraseText) && isCapitalised(context.nextWord);
  return isStartOfName ? isPlausibleDate(context) : isDetachable(context);
}

/** True for "Read Psychology Today". */
function isEndOfName(context: PhraseContext): boolean {
  return (
    isCapitalised(context.phraseText) &&
    isAfterProperNoun(context) &&
    !context.adjacentFields.includes('time')
  );
}
