import type { MarkKind } from '../RowMark';

/** One or two characters, unless they are a quantity ("3 eggs") or a word with a vowel ("Go", "to"). */
const SHORT_TOKEN = /^(?![2-9]|1\d|[A-Za-z][aeiouy] |[AEIOUaeiou][a-z] )\S{1,2} /u;
/** A letter with no space after it: "DBuy milk". */
const ATTACHED_BOX_LETTER = /^[0ODQMBXV](?=\p{Lu}\p{Ll})/u;
const ATTACHED_CROSS_LETTER = /^x ?(?=.)/iu;
const X_WORD = /^x(-\p{L}|mas|box|ray)/iu;

/** Returns whether `text` starts with a word whose first letter looks like a cross. */
export function startsWithXWord(text: string): boolean {
  return X_WORD.test(text);
}

/**
 * Removes what the recognizer made of a mark that the pixels show inside its frame.
 * `readsBoxes` tells whether it returned characters for other boxes on the page, since some return none.
 */
export function removeMisreadMark(text: string, markKind: MarkKind, readsBoxes: boolean): string {
  if (markKind === 'bullet' || startsWithXWord(text)) return text;
  if (readsBoxes && SHORT_TOKEN.test(text)) return text.replace(SHORT_TOKEN, '');
  if (ATTACHED_BOX_LETTER.test(text)) return text.slice(1);
  return markKind === 'crossed' ? text.replace(ATTACHED_CROSS_LETTER, '') : text;
}
