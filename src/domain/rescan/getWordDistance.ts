import { distance } from 'fastest-levenshtein';
import { haveSimilarShape } from './confusableCharacters';
import type { WordKey } from './createTitleKey';

/** A shorter word is a label or a particle: "vitamin C", "in" and "on". */
const MIN_LENGTH_FOR_TYPICAL_ERROR = 3;
/** In a shorter word, an arbitrary edit usually makes another word: "milk" and "silk". */
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 12;
const MAX_EDIT_COUNT = 2;

/**
 * Returns the number of recognition errors between two unequal words, or null when errors are unlikely.
 * With `isInLongTitle`, the other words are evidence enough to accept a missing letter in a short word.
 */
export function getWordDistance(first: WordKey, second: WordKey, isInLongTitle: boolean): number | null {
  if (first.hasDigit && second.hasDigit) return null;
  const lengthDifference = Math.abs(first.text.length - second.text.length);
  if (lengthDifference > MAX_EDIT_COUNT) return null;

  const length = Math.max(first.writtenLength, second.writtenLength);
  const minLength = first.isName || second.isName ? MIN_LENGTH_FOR_ONE_EDIT : MIN_LENGTH_FOR_TYPICAL_ERROR;
  if (length < minLength) return null;
  const editCount = distance(first.text, second.text);
  if (editCount > MAX_EDIT_COUNT) return null;

  if (haveSimilarShape(first.text, second.text)) {
    // A letter that is read as two, such as "d" as "ol", takes two edits and is one error.
    const errorCount = lengthDifference > 0 ? 1 : editCount;
    return errorCount === 1 || length >= MIN_LENGTH_FOR_ONE_EDIT ? errorCount : null;
  }
  if (first.hasDigit || second.hasDigit) return null;
  if (editCount > 1) return length >= MIN_LENGTH_FOR_TWO_EDITS ? editCount : null;
  return length >= MIN_LENGTH_FOR_ONE_EDIT || (isInLongTitle && lengthDifference > 0) ? 1 : null;
}
