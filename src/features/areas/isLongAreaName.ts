import { countCodePoints } from '../../domain/text/textLength';

const MAX_SHORT_NAME_LENGTH = 16;
const MAX_SHORT_WORD_LENGTH = 11;

/** Returns true when `name` needs smaller type to fit a narrow screen without breaking inside a word. */
export function isLongAreaName(name: string): boolean {
  const hasLongWord = name.split(' ').some((word) => countCodePoints(word) > MAX_SHORT_WORD_LENGTH);
  return hasLongWord || countCodePoints(name) > MAX_SHORT_NAME_LENGTH;
}
