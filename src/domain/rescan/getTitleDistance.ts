import { distance } from 'fastest-levenshtein';
import type { KeyWord, TitleKey } from './createTitleKey';

/** In a shorter word, one edit usually makes another word: milk and silk, Maria and Marta. */
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 12;
const MAX_EDITS_PER_CHARACTER = 0.15;

/** Returns the edit distance of two titles, or null when misreading is unlikely to explain it. */
export function getTitleDistance(first: TitleKey, second: TitleKey): number | null {
  if (first.text === second.text) return first.text === '' ? null : 0;
  if (first.words.length !== second.words.length) return null;

  let editDistance = 0;
  for (let index = 0; index < first.words.length; index += 1) {
    const firstWord = first.words[index];
    const secondWord = second.words[index];
    const wordDistance = firstWord && secondWord ? getWordDistance(firstWord, secondWord) : null;
    if (wordDistance === null) return null;
    editDistance += wordDistance;
  }
  const length = Math.max(first.text.length, second.text.length);
  return editDistance <= length * MAX_EDITS_PER_CHARACTER ? editDistance : null;
}

function getWordDistance(first: KeyWord, second: KeyWord): number | null {
  if (first.text === second.text) return 0;
  const length = Math.max(first.writtenLength, second.writtenLength);
  if (length < MIN_LENGTH_FOR_ONE_EDIT || first.hasDigit || second.hasDigit) return null;

  const maxDistance = length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  if (Math.abs(first.text.length - second.text.length) > maxDistance) return null;
  const wordDistance = distance(first.text, second.text);
  return wordDistance <= maxDistance ? wordDistance : null;
}
