import { createPhrasePattern, createWordPattern, DAY_PERIOD, WEEKDAY } from '../patterns';
import type { PhraseGroups, PhraseRule, PhraseValues, ReferenceTime } from '../Phrase';
import type { PhraseContext } from '../phraseContext';
import { hasPreposition, isAfterProperNoun, isCapitalised, isNextToSchedule } from '../plausibility';
import { createDateValues, DATE_PREPOSITION, parseFutureDate } from './dateValues';
import { isPlausibleDate } from './isPlausibleDate';

/** Words that form a name with a weekday. Capitals cannot tell "Black Friday" from "Call Sam Friday". */
const NAMING_MODIFIER = createWordPattern(`
  black blue cyber good holy easter palm ash shrove maundy whit mothering remembrance holiday super fat
  giving casual freaky manic bloody ruby taco pancake patch happy`);
const HOMOGRAPH = createWordPattern('sat sun wed weds');
const PARTICIPLE_MODIFIER = createWordPattern('get got getting newly just has have had been being');
const CONTACT_VERB = createWordPattern('ask call email meet message phone ring tell text thank visit');
const ACRONYM = /\b(?:SAT|SUN)$/;
const CAPITALISED_DAY_PERIOD = / (?:Morning|Afternoon|Evening|Night)$/;
const WEEKDAY_AT_START = new RegExp(String.raw`^,? ${WEEKDAY}\b`, 'i');

export const WEEKDAY_RULE: PhraseRule = {
  field: 'date',
  pattern: createPhrasePattern(
    `(?:(?:this coming|this|coming|next week(?: on)?|next|nxt) )?(?<weekday>${WEEKDAY})` +
      `(?: (?:this|next) week)?(?: ${DAY_PERIOD})?`,
    DATE_PREPOSITION,
  ),
  parseValues: parseWeekdayDate,
  isPlausible: (context) =>
    isPlausibleDate(context) && !isPartOfName(context) && !isOrdinaryWord(context) && !isInList(context),
};

function parseWeekdayDate(
  { body = '', weekday = '' }: PhraseGroups,
  { today }: ReferenceTime,
): PhraseValues | null {
  const modifier = /ne?xt/i.test(body) ? 'next' : 'this';
  const abbreviation = weekday.slice(0, 'mon'.length);
  return createDateValues(parseFutureDate(`${modifier} ${abbreviation}`, today), 'weekday');
}

function isInList({ textAfter }: PhraseContext): boolean {
  return WEEKDAY_AT_START.test(textAfter);
}

function isPartOfName(context: PhraseContext): boolean {
  const { phraseText, previousWord } = context;
  if (hasPreposition(context) || /^(?:this|next) /.test(phraseText)) return false;
  const isPersonName =
    CONTACT_VERB.test(previousWord) && /^(?:Sun|Mon|Thu)$/.test(phraseText) && !isNextToSchedule(context);
  return isPersonName || NAMING_MODIFIER.test(previousWord) || CAPITALISED_DAY_PERIOD.test(phraseText);
}

/** True for "full sun", "get wed" and "retake SAT". */
function isOrdinaryWord(context: PhraseContext): boolean {
  const { phraseText, previousWord, nextWord, adjacentFields } = context;
  if (adjacentFields.includes('time')) return false;
  if (ACRONYM.test(phraseText)) return true;
  if (!HOMOGRAPH.test(phraseText)) return false;
  if (/^sun$/i.test(phraseText)) {
    return !isCapitalised(phraseText) || context.isBeforeTitle || isAfterProperNoun(context);
  }
  return PARTICIPLE_MODIFIER.test(previousWord) || (nextWord !== '' && !isCapitalised(phraseText));
}
