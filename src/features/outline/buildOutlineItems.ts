import type { OutlineRow } from '../../domain/outline/flattenOutline';
import type { CompletedSection } from './useOutlineRows';

export interface TaskItem {
  type: 'task';
  row: OutlineRow;
  /** False in the Completed section, which is ordered by completion time. */
  isReorderable: boolean;
}

export type OutlineItem = TaskItem | { type: 'emptyState' } | { type: 'completedHeader' };

/** Each of `activeRows` keeps its index, which dragging relies on. */
export function buildOutlineItems(
  activeRows: readonly OutlineRow[],
  completed: CompletedSection,
): OutlineItem[] {
  const items = activeRows.map((row): OutlineItem => ({ type: 'task', row, isReorderable: true }));
  if (activeRows.length === 0) items.push({ type: 'emptyState' });
  if (completed.rootCount > 0) items.push({ type: 'completedHeader' });
  return items.concat(completed.rows.map((row) => ({ type: 'task', row, isReorderable: false })));
}

export function getItemKey(item: OutlineItem): string {
  return item.type === 'task' ? item.row.task.id : item.type;
}
