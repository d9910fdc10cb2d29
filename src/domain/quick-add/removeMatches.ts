import { MASK, maskMatches } from './maskMatches';
import type { QuickAddMatch } from './QuickAddResult';

const SEPARATOR = String.raw`[\s,;:|–—-]`;
const ADJACENT_MASKS = new RegExp(`${MASK}(?:(?:${SEPARATOR}|[.!])*${MASK})*`, 'g');
const BRACKETED_MASK = new RegExp(String.raw`[(\[]\s*${MASK}[\s.!]*[)\]]`, 'g');
const LEADING_MASK = new RegExp(String.raw`(?<=^|[(\[])\s*${MASK}(?:${SEPARATOR}|[.!]+\s|${MASK})*`, 'g');
const TRAILING_MASK = new RegExp(String.raw`(?:\.\s)?${SEPARATOR}*${MASK}(?:${SEPARATOR}|[.!${MASK}])*$`);
const INNER_MASK = new RegExp(`${SEPARATOR}*${MASK}`, 'g');

/** Returns `text` without `matches` and without the punctuation that set them off. */
export function removeMatches(text: string, matches: readonly QuickAddMatch[]): string {
  return maskMatches(text, matches)
    .replace(ADJACENT_MASKS, MASK)
    .replace(BRACKETED_MASK, MASK)
    .replace(LEADING_MASK, '')
    .replace(TRAILING_MASK, '')
    .replace(INNER_MASK, '')
    .trim();
}
