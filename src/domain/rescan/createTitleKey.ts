import { normalizeForSearch } from '../text/normalizeText';

/** Characters that recognizers confuse. No two digits share a replacement, so different numbers stay different. */
const LOOKALIKES: Record<string, string> = {
  0: 'o',
  1: 'l',
  5: 's',
  i: 'l',
  c: 'e',
  h: 'n',
  q: 'g',
  v: 'u',
  rn: 'm',
};

const LOOKALIKE_PATTERN = new RegExp(Object.keys(LOOKALIKES).join('|'), 'g');
const DIGIT_SEPARATOR_PATTERN = /(\d)[^\p{L}\p{N}]+(?=\d)/gu;
const WORD_PATTERN = /(?:\d\.(?=\d)|[\p{L}\p{M}\p{N}])+/gu;

export interface KeyWord {
  text: string;
  /** The length before lookalike characters are replaced. */
  writtenLength: number;
  hasDigit: boolean;
}

/** A title without case, accents, punctuation and the differences between lookalike characters. */
export interface TitleKey {
  words: KeyWord[];
  /** The words without spaces. */
  text: string;
}

/** A separator between two digits becomes a point, so "1.5" equals "1,5" and differs from "15". */
export function createTitleKey(title: string): TitleKey {
  const normalizedTitle = normalizeForSearch(title).replace(DIGIT_SEPARATOR_PATTERN, '$1.');
  const words = (normalizedTitle.match(WORD_PATTERN) ?? []).map((word) => ({
    text: word.replace(LOOKALIKE_PATTERN, (characters) => LOOKALIKES[characters] ?? characters),
    writtenLength: word.length,
    hasDigit: /\d/.test(word),
  }));
  return { words, text: words.map((word) => word.text).join('') };
}
