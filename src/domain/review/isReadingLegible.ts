import type { ChecklistLine } from '../scan/Checklist';

/** Three or more letters in a regular case, with ordinary punctuation around them. */
const WORD_PATTERN = /^[("“]?(\p{L}[\p{Ll}'’-]{2,}|\p{Lu}{3,})[.,:;!?)"”]*$/u;
const MIN_WORD_CHARACTER_FRACTION = 0.5;

type Lines = readonly Pick<ChecklistLine, 'title'>[];

/**
 * Returns true when `lines` consist mostly of words, and hold more of them than `earlierLines`, a reading of
 * the same photo at another rotation. A recognizer reads sideways text as symbols and stray letters.
 */
export function isReadingLegible(lines: Lines, earlierLines: Lines): boolean {
  const wordCharacterCount = countWordCharacters(lines);
  return (
    wordCharacterCount > countWordCharacters(earlierLines) &&
    wordCharacterCount >= listTokens(lines).join('').length * MIN_WORD_CHARACTER_FRACTION
  );
}

function countWordCharacters(lines: Lines): number {
  const words = listTokens(lines).filter((token) => WORD_PATTERN.test(token));
  return words.join('').length;
}

function listTokens(lines: Lines): string[] {
  return lines.flatMap(({ title }) => title.split(' '));
}
