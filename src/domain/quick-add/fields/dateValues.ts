import { casual } from 'chrono-node/en';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { type IsoDate, parseIsoDate, toIsoDate } from '../../dates/isoDate';
import type { PhraseValues, TypedDate } from '../Phrase';

/** Omits "on", which before a relative date belongs to the verb: "Turn heating on tomorrow". */
export const RELATIVE_DATE_PREPOSITION =
  '(?:due )?(?:by|before|for)|(?:by )?(?:eod|end of day)|(?:is due|due|deadline):?|no later than|' +
  'starting(?: from)?|some ?time';
export const DATE_PREPOSITION = `(?:is )?(?:due |starting |some ?time )?on|${RELATIVE_DATE_PREPOSITION}`;

export function createDateValues(
  date: IsoDate | null,
  kind: TypedDate['kind'] = 'calendar',
): PhraseValues | null {
  return date === null ? null : { typedDate: { date, kind } };
}

/** Returns null unless the whole `expression` names a valid date on or after `today`. */
export function parseFutureDate(expression: string, today: IsoDate, parser = casual): IsoDate | null {
  const [result] = parser.parse(expression, parseIsoDate(today), { forwardDate: true });
  if (result?.text !== expression) return null;
  const date = toIsoDate(result.date());
  return date >= today ? date : null;
}

/** Returns the first date on or after `today` with `dayOfMonth`, or null if no month has that day. */
export function findDateWithDayOfMonth(dayOfMonth: number, today: IsoDate): IsoDate | null {
  if (dayOfMonth < 1) return null;
  const date = [0, 1, 2]
    .map((monthOffset) => addMonths(parseIsoDate(today), monthOffset))
    .filter((month) => dayOfMonth <= getDaysInMonth(month))
    .map((month) => toIsoDate(setDate(month, dayOfMonth)))
    .find((candidateDate) => candidateDate >= today);
  return date ?? null;
}
