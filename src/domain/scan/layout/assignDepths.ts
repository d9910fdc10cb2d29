import { MAX_OUTLINE_LEVELS } from '../../outline/outline';
import type { ChecklistLine } from '../Checklist';
import type { ClassifiedItem } from '../classification/classifyItems';
import { isIndentedUnder } from './spacing';

const MAX_DEPTH = MAX_OUTLINE_LEVELS - 1;

/**
 * Converts indentation to outline depth. An item is compared only with the latest item of each level, so
 * the margin may drift. A noise line takes the depth of the next line, so it never becomes a parent.
 */
export function assignDepths(items: readonly ClassifiedItem[]): ChecklistLine[] {
  let ancestors: ClassifiedItem[] = [];
  const getDepth = (item: ClassifiedItem | undefined): number => {
    if (!item || item.exclusionReason === 'heading') return 0;
    const parentDepth = ancestors.findLastIndex((ancestor) => isIndentedUnder(item, ancestor));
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

/** One marked item to the left of a top-level item is misaligned, and is not the parent of the items after it. */
function isMarginOutlier(
  item: ClassifiedItem,
  previousItem: ClassifiedItem | undefined,
  ancestors: readonly ClassifiedItem[],
): boolean {
  if (!previousItem?.hasMarker || previousItem !== ancestors[0]) return false;
  return item.hasMarker && isIndentedUnder(previousItem, item);
}
