import type { DropTarget } from './dragGeometry';
import type { OutlineRow } from './flattenOutline';
import { getDestinationAfter } from './getOutlineMoves';
import { MAX_OUTLINE_LEVELS } from './outline';
import type { TaskDestination } from './TaskDestination';

/** Returns null when `target` is the current position of `draggedRow`, which must be collapsed in `rows`. */
export function getDropDestination(
  rows: readonly OutlineRow[],
  draggedRow: OutlineRow,
  target: DropTarget,
): TaskDestination | null {
  const { id, areaId } = draggedRow.task;
  if (rows[target.index]?.task.id === id && target.depth === draggedRow.depth) return null;
  const precedingRows = rows.filter(({ task }) => task.id !== id).slice(0, target.index);
  const parentIndex = precedingRows.findLastIndex(({ depth }) => depth < target.depth);
  const previousSibling = precedingRows
    .slice(parentIndex + 1)
    .findLast(({ depth }) => depth === target.depth);
  const parentId = precedingRows[parentIndex]?.task.id ?? null;
  return getDestinationAfter(areaId, parentId, previousSibling?.task.id);
}

export function isDropTooDeep(draggedRow: OutlineRow, target: DropTarget): boolean {
  return target.depth + draggedRow.levelCount > MAX_OUTLINE_LEVELS;
}
