import { getIndent } from '../layout/spacing';
import type { ListItem } from '../ListItem';
import { hasWord } from '../textPatterns';

/** In line heights. Text further to the right of the preceding item is a side note, not a subtask. */
const MAX_INDENT = 8;
/** Keeps "B12" and telephone numbers, and excludes page numbers. */
const MIN_ALPHANUMERIC_COUNT = 3;
const PARENTHESIZED_TEXT = /^\([^()]*\)$/u;
const ALPHANUMERIC = /[\p{L}\p{N}]/gu;

/** Returns the items that are not part of the list: isolated characters, oblique text, side notes, remarks. */
export function findNoise(items: readonly ListItem[]): Set<ListItem> {
  const noise = new Set<ListItem>();
  let previousItem: ListItem | null = null;
  for (const item of items) {
    const isSideNote = previousItem !== null && !item.hasMarker && getIndent(item, previousItem) > MAX_INDENT;
    const isRemark = !item.hasMarker && PARENTHESIZED_TEXT.test(item.title);
    if (isSideNote || isRemark || item.geometry?.isOblique || !isReadable(item)) noise.add(item);
    else previousItem = item;
  }
  return noise;
}

function isReadable({ title, hasMarker }: ListItem): boolean {
  if (hasWord(title)) return true;
  const alphanumericCount = title.match(ALPHANUMERIC)?.length ?? 0;
  return alphanumericCount >= (hasMarker ? 1 : MIN_ALPHANUMERIC_COUNT);
}
