import { normalizeForSearch, normalizeSingleLine } from './normalizeText';

const LEADING_WORD_COUNT = 3;
const EXCERPT_WORD_COUNT = 12;

/** Returns the words of `text` around the first that holds one of the normalized `terms`, or null. */
export function findExcerpt(text: string, terms: readonly string[]): string | null {
  if (terms.length === 0) return null;
  const words = normalizeSingleLine(text).split(' ');
  const matchIndex = words.findIndex((word) => terms.some((term) => normalizeForSearch(word).includes(term)));
  if (matchIndex === -1) return null;

  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = endIndex < words.length ? '…' : '';
  return prefix + words.slice(startIndex, endIndex).join(' ') + suffix;
}
