import { MASK, maskMatches } from './maskMatches';
import type { QuickAddField, QuickAddMatch } from './QuickAddResult';

/** The surroundings of a phrase. A clause ends at punctuation, at another phrase, or with the text. */
export interface PhraseContext {
  /** The phrase as typed, including its preposition. */
  phraseText: string;
  textBefore: string;
  textAfter: string;
  /** Empty at the start of a clause. */
  previousWord: string;
  /** Empty at the end of a clause. */
  nextWord: string;
  /** True when only punctuation and other phrases precede the phrase. */
  isBeforeTitle: boolean;
  /** The fields, other than its own, of the phrases directly before and after it. */
  adjacentFields: QuickAddField[];
}

const CLAUSE_BOUNDARY = new RegExp(String.raw`[,;()\[\]|${MASK}]|[.:!?]+(?:\s|$)|\s[–—-]+(?:\s|$)`);
const WITHOUT_WORDS = new RegExp(String.raw`^[\s,;:.!()\[\]|${MASK}–—-]*$`);

export function getPhraseContext(
  text: string,
  phrase: QuickAddMatch,
  allPhrases: readonly QuickAddMatch[],
): PhraseContext {
  const maskedText = maskMatches(text, allPhrases);
  const textBefore = maskedText.slice(0, phrase.start);
  const textAfter = maskedText.slice(phrase.end);
  return {
    phraseText: text.slice(phrase.start, phrase.end),
    textBefore,
    textAfter,
    previousWord: splitWords(textBefore.split(CLAUSE_BOUNDARY).at(-1)).at(-1) ?? '',
    nextWord: splitWords(textAfter.split(CLAUSE_BOUNDARY)[0])[0] ?? '',
    isBeforeTitle: WITHOUT_WORDS.test(textBefore),
    adjacentFields: allPhrases
      .filter((other) => other.field !== phrase.field && areAdjacent(text, phrase, other))
      .map(({ field }) => field),
  };
}

/** Omits emoji, so that a phrase before a final emoji still ends its clause. */
function splitWords(clause = ''): string[] {
  return clause.split(/\s+/).filter((word) => /[\p{L}\p{N}&/]/u.test(word));
}

export function areAdjacent(text: string, first: QuickAddMatch, second: QuickAddMatch): boolean {
  return WITHOUT_WORDS.test(text.slice(Math.min(first.end, second.end), Math.max(first.start, second.start)));
}
