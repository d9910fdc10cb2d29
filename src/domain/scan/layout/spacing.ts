import type { ListItem } from '../ListItem';
import { getMedian } from '../statistics';

/** In line heights. The left margin of handwriting usually varies by less. */
export const MIN_CHILD_INDENT = 0.9;

/**
 * Returns how many line heights `item` starts to the right of `reference`, or 0 if they share no column.
 * Both the marker and the text must be indented, because a recognizer may drop the marker of either item.
 */
export function getIndent({ geometry }: ListItem, { geometry: reference }: ListItem): number {
  if (!geometry || geometry.columnIndex !== reference?.columnIndex) return 0;
  return Math.min(geometry.left - reference.left, geometry.textLeft - reference.textLeft);
}

/** Like `getIndent`, but compares only where the two rows start. */
export function getLeftOffset({ geometry }: ListItem, { geometry: reference }: ListItem): number {
  return geometry && geometry.columnIndex === reference?.columnIndex ? geometry.left - reference.left : 0;
}

export function isIndentedUnder(item: ListItem, parent: ListItem): boolean {
  return getIndent(item, parent) >= MIN_CHILD_INDENT;
}

/** Returns the distance between the centres of two rows in line heights, or null if they share no column. */
export function getRowPitch(upperItem: ListItem | undefined, lowerItem: ListItem | undefined): number | null {
  const upper = upperItem?.geometry;
  const lower = lowerItem?.geometry;
  return upper && upper.columnIndex === lower?.columnIndex ? lower.centreY - upper.centreY : null;
}

export function getMedianRowPitch(items: readonly ListItem[]): number {
  return getMedian(items.flatMap((item, index) => getRowPitch(item, items[index + 1]) ?? []));
}
