import { normalizeForSearch } from '../text/normalizeText';
import { createCharacterMask } from './characterMask';
import { replaceHomoglyphs } from './confusableCharacters';

const DIGIT_SEPARATOR = /(\d)[^\p{L}\p{N}]+(?=\d)/gu;
const WORD = /(?:\d\.(?=\d)|[\p{L}\p{M}\p{N}])+/gu;
const INNER_CAPITALISED_WORD = / \p{Lu}[\p{L}\p{M}]*/gu;
const LOWER_CASE_LETTER = /\p{Ll}/u;
const DIGIT = /\d/;
const NUMBER = /\b\d+(?:\.\d+)*\b(?!\.\d)/g;

export interface WordKey {
  text: string;
  /** The length before homoglyphs are replaced. */
  writtenLength: number;
  hasDigit: boolean;
  isName: boolean;
}

/** A title without case, accents, punctuation and the differences between homoglyphs. */
export interface TitleKey {
  words: WordKey[];
  /** The words without spaces. */
  text: string;
  /** The numbers that stand as words, separated by spaces. */
  numbers: string;
  characterMask: number;
}

/** A separator between two digits becomes a point, so "1.5" equals "1,5" and differs from "15". */
export function createTitleKey(title: string): TitleKey {
  const names = findNames(title);
  const normalizedTitle = normalizeForSearch(title).replace(DIGIT_SEPARATOR, '$1.');
  const words = (normalizedTitle.match(WORD) ?? []).map((word) => ({
    text: replaceHomoglyphs(word),
    writtenLength: word.length,
    hasDigit: DIGIT.test(word),
    isName: names.includes(word),
  }));
  const text = words.map((word) => word.text).join('');
  const numbers = normalizedTitle.match(NUMBER)?.join(' ') ?? '';
  return { words, text, numbers, characterMask: createCharacterMask(text) };
}

/** Returns the capitalised words after the first, normalized. A title in capitals has none. */
function findNames(title: string): string[] {
  if (!LOWER_CASE_LETTER.test(title)) return [];
  return (title.match(INNER_CAPITALISED_WORD) ?? []).map(normalizeForSearch);
}
