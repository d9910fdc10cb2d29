import type { TitleKey, WordKey } from './createTitleKey';
import { getWordDistance } from './getWordDistance';

const MAX_ERRORS_PER_CHARACTER = 0.15;
/** In characters without spaces. "Buy pears" and "Buy peas" are shorter, and are different tasks. */
const MIN_LONG_TITLE_LENGTH = 10;

/** Returns the number of recognition errors between two titles, or null when they are different tasks. */
export function getTitleDistance(first: TitleKey, second: TitleKey): number | null {
  if (first.text === second.text) return first.text === '' ? null : 0;
  if (first.numbers && second.numbers && first.numbers !== second.numbers) return null;

  const extraWordCount = first.words.length - second.words.length;
  const firstWords = extraWordCount === 1 ? joinSplitWord(first.words, second.words) : first.words;
  const secondWords = extraWordCount === -1 ? joinSplitWord(second.words, first.words) : second.words;
  if (firstWords.length !== secondWords.length) return null;

  const length = Math.max(first.text.length, second.text.length);
  let errorCount = 0;
  for (let index = 0; index < firstWords.length; index += 1) {
    const firstWord = firstWords[index];
    const secondWord = secondWords[index];
    if (!firstWord || !secondWord || firstWord.text === secondWord.text) continue;
    const wordDistance = getWordDistance(firstWord, secondWord, length >= MIN_LONG_TITLE_LENGTH);
    if (wordDistance === null) return null;
    errorCount += wordDistance;
  }
  return errorCount <= length * MAX_ERRORS_PER_CHARACTER ? errorCount : null;
}

/** Joins the two `words` that are one in `otherWords`, because a recognizer may drop or add a space. */
function joinSplitWord(words: readonly WordKey[], otherWords: readonly WordKey[]): readonly WordKey[] {
  for (const [index, otherWord] of otherWords.entries()) {
    const prefix = words[index];
    const suffix = words[index + 1];
    // A single letter is a label, which must not pass for an extra letter of its neighbour.
    if (!prefix || !suffix || prefix.writtenLength === 1 || suffix.writtenLength === 1) continue;
    const writtenLength = prefix.writtenLength + suffix.writtenLength;
    if (Math.abs(writtenLength - otherWord.writtenLength) > 1) continue;
    const joinedWord = {
      text: prefix.text + suffix.text,
      writtenLength,
      hasDigit: prefix.hasDigit || suffix.hasDigit,
      isName: prefix.isName || suffix.isName,
    };
    return [...words.slice(0, index), joinedWord, ...words.slice(index + 2)];
  }
  return words;
}
