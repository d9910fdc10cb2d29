import { MAX_OUTLINE_LEVELS } from '../../outline/outline';
import type { ChecklistLine } from '../Checklist';
import type { ClassifiedItem } from '../classification/classifyItems';
import type { ListItem } from '../ListItem';
import { getIndent, getLeftOffset, isIndentedUnder, MIN_CHILD_INDENT } from './spacing';

const MAX_DEPTH = MAX_OUTLINE_LEVELS - 1;

// In line heights.
const MAX_RAGGED_MARGIN_WIDTH = 1.5;
/** No row starts in a band of this width between two outline levels. */
const MIN_LEVEL_GAP = 0.55;

/** The number of items on either side that show the local margin. */
const NEIGHBOUR_COUNT = 4;

/**
 * Converts indentation to outline depth. An item is compared only with the latest item of each level, so
 * the margin may drift. A noise line takes the depth of the next line, so it never becomes a parent.
 */
export function assignDepths(items: readonly ClassifiedItem[]): ChecklistLine[] {
  const keptItems = items.filter((item) => item.exclusionReason === null);
  let ancestors: ClassifiedItem[] = [];
  const getDepth = (item: ClassifiedItem | undefined): number => {
    if (!item || item.exclusionReason === 'heading') return 0;
    const parentDepth = ancestors.findLastIndex((ancestor) => isChildOf(item, ancestor, keptItems));
    return Math.min(parentDepth + 1, MAX_DEPTH);
  };

  return items.map((item, index) => {
    const { title, isDone, exclusionReason } = item;
    const depth = getDepth(items.slice(index).find((candidate) => candidate.exclusionReason !== 'noise'));
    if (exclusionReason === 'heading') ancestors = [];
    if (exclusionReason === null && !isMarginOutlier(item, items[index - 1], ancestors))
      ancestors = [...ancestors.slice(0, depth), item];
    return { title, isDone, depth, exclusionReason };
  });
}

function isChildOf(item: ListItem, parent: ListItem, items: readonly ListItem[]): boolean {
  // Such an item has not lost a number, so it need not be indented beyond the text of `parent`.
  if (isBetweenConsecutiveNumbers(item, parent, items))
    return getLeftOffset(item, parent) >= MIN_CHILD_INDENT;
  return isIndentedUnder(item, parent) && !isRaggedMargin(item, parent, items);
}

function isBetweenConsecutiveNumbers(
  item: ListItem,
  { listNumber }: ListItem,
  items: readonly ListItem[],
): boolean {
  if (item.listNumber !== undefined || listNumber === undefined) return false;
  const nextNumberedItem = items.slice(items.indexOf(item)).find((other) => other.listNumber !== undefined);
  return nextNumberedItem?.listNumber === listNumber + 1;
}

/** Returns whether nearby items start at all offsets between `parent` and `item`, instead of at two levels. */
function isRaggedMargin(item: ListItem, parent: ListItem, items: readonly ListItem[]): boolean {
  const indent = getIndent(item, parent);
  if (indent > MAX_RAGGED_MARGIN_WIDTH) return false;
  const itemIndex = items.indexOf(item);
  const offsets = items
    .slice(Math.max(0, itemIndex - NEIGHBOUR_COUNT), itemIndex + NEIGHBOUR_COUNT + 1)
    .map((neighbour) => getIndent(neighbour, parent))
    .filter((offset) => offset > 0 && offset <= indent)
    .sort((first, second) => first - second);
  return offsets.every((offset, index) => offset - (offsets[index - 1] ?? 0) < MIN_LEVEL_GAP);
}

/** One marked item to the left of a top-level item is misaligned, and is not the parent of the items after it. */
function isMarginOutlier(
  item: ListItem,
  previousItem: ListItem | undefined,
  ancestors: readonly ListItem[],
): boolean {
  if (!previousItem?.hasMarker || previousItem !== ancestors[0]) return false;
  return item.hasMarker && isIndentedUnder(previousItem, item);
}
