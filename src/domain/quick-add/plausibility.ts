import { MASK } from './maskMatches';
import { createWordPattern } from './patterns';
import type { PhraseContext } from './phraseContext';

/** Words that make the following phrase a part of the title: "the 3pm train", "notes from Monday". */
const GOVERNING_WORD = createWordPattern(String.raw`
  an the my our your his their its some any each every other last past next first second third fourth
  \d+(?:st|nd|rd|th) of about re from since to until till til through after with without for at than
  and or nor & / vs versus per as like called named not except but is was are were be under sub i we they he she
  mr mrs ms miss`);

/** Words that start a new part of a sentence, so the preceding phrase does not describe them. */
const CONNECTING_WORD = createWordPattern(`
  about re regarding with w/ without to for at in on by via from before after and then if when so because
  please pls`);

const LEADING_PREPOSITION =
  /^(?:(?:on|by|before|due|deadline|no later|starting|at|around|from|between)\b|@)/i;
const ALTERNATIVE_PHRASE = new RegExp(`^ +(?:and|to|until|till|through|[&/]) +${MASK}`, 'i');
const CHANGE_VERB = /\b(?:increase|decrease|reduce|raise|lower|multiply|divide|scale|extend|shorten)\b/i;
const VALUE_VERB = /\b(?:set(?! up| off)|keep|cap|price|priced|sell|rate|value)\b|\blook $/i;
const TIME_UNIT = createWordPattern('(?:min|minute|hour|night|evening|day|week|weekend|month)s?');
const ALTERNATIVE_WORD = createWordPattern('or vs versus');
/** Verbs whose object can be a day: "Plan next week". */
const PLANNING_VERB_ONLY = /^\s*(?:plan|organi[sz]e|enjoy) +$/i;
const MEDIA_VERB_AND_CAPITALS = /\b(?:(?:[Rr]e)?(?:[Ww]atch|[Rr]ead)|[Ss]tream|[Ll]isten to)(?: [A-Z]\S*)* $/;
const OPEN_QUOTATION = /(?:^|\s)["“'‘][^"”'’]*$/;
const CLOSING_QUOTE = /["”'’](?!\w)/;

export function isCapitalised(word: string): boolean {
  return /^[A-Z][a-z]/.test(word);
}

export function hasInnerCapital({ phraseText }: PhraseContext): boolean {
  return phraseText.split(' ').slice(1).some(isCapitalised);
}

export function hasPreposition({ phraseText }: PhraseContext): boolean {
  return LEADING_PREPOSITION.test(phraseText);
}

export function isNextToSchedule({ adjacentFields }: PhraseContext): boolean {
  return adjacentFields.some((field) => field === 'date' || field === 'time' || field === 'repeat');
}

export function isQuoted({ textBefore, textAfter }: PhraseContext): boolean {
  return OPEN_QUOTATION.test(textBefore) && CLOSING_QUOTE.test(textAfter);
}

/** True when the phrase continues the name of a work: "Watch Any Given Sunday", "Read Luke 12:15". */
export function isInMediaTitle({ phraseText, textBefore, textAfter }: PhraseContext): boolean {
  const isNextToCapital = / [A-Z]\S* $/.test(textBefore) || /^ \w+ [A-Z]/.test(textAfter);
  const isNumberInName = /^[\d:]+$/.test(phraseText) && isNextToCapital;
  return (isCapitalised(phraseText) || isNumberInName) && MEDIA_VERB_AND_CAPITALS.test(textBefore);
}

/** True when the previous word has a capital that the start of the title does not explain. */
export function isAfterProperNoun({ textBefore }: PhraseContext): boolean {
  return /\w\s+[A-Z]\w*\s+$/.test(textBefore);
}

/** False when the sentence needs the phrase as an object, or offers it as one of two alternatives. */
export function isDetachable(context: PhraseContext): boolean {
  const { phraseText, previousWord, nextWord, textBefore, textAfter } = context;
  // A capital "A" is a label, as in "plan A".
  const isGoverned = GOVERNING_WORD.test(previousWord) || previousWord === 'a';
  // "Pack lunch for tomorrow" is not due tomorrow, but "for Friday at 3pm" is an appointment.
  const isPurpose = /^for /i.test(phraseText) && !isNextToSchedule(context);
  const isObject = PLANNING_VERB_ONLY.test(textBefore) && !hasPreposition(context);
  const isAlternative = ALTERNATIVE_WORD.test(nextWord) || ALTERNATIVE_PHRASE.test(textAfter);
  // "2 days before Friday" is not Friday.
  const isOffsetBase = /^before /i.test(phraseText) && TIME_UNIT.test(previousWord);
  return !isGoverned && !isPurpose && !isObject && !isAlternative && !isOffsetBase;
}

/** True when the phrase is detachable and does not describe the next word, as "Sunday roast" does. */
export function isAdverbial(context: PhraseContext): boolean {
  return isDetachable(context) && (context.nextWord === '' || CONNECTING_WORD.test(context.nextWord));
}

export function isAdverbialOrLeading(context: PhraseContext): boolean {
  return context.isBeforeTitle ? isDetachable(context) : isAdverbial(context);
}

/** True when an earlier verb makes a number an amount: "Increase reps by 2", "Sell shares at 9.50". */
export function isAmount({ phraseText, previousWord, textBefore }: PhraseContext): boolean {
  if (/^by /i.test(phraseText)) return CHANGE_VERB.test(textBefore) || /^\d+$/.test(previousWord);
  return /^(?:at |@)/i.test(phraseText) && VALUE_VERB.test(textBefore);
}
