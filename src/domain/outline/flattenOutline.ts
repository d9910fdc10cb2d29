import type { Task } from '../tasks/Task';
import { getOutlineMoves, type OutlineMoves } from './getOutlineMoves';
import { countLevels, type OutlineNode } from './outline';

export interface OutlineRow {
  task: Task;
  /** 0 for a root task. */
  depth: number;
  /** From 0 to 1. */
  progress: number;
  descendantCount: number;
  /** The number of levels in the task's subtree: 1 for a leaf. */
  levelCount: number;
  isExpanded: boolean;
  moves: OutlineMoves;
}

/** Returns the rows of `roots` in display order, without the descendants of `collapsedIds`. */
export function flattenOutline(
  roots: readonly OutlineNode[],
  collapsedIds: ReadonlySet<string>,
): OutlineRow[] {
  function flattenSiblings(nodes: readonly OutlineNode[], parent: Task | null, depth: number): OutlineRow[] {
    const siblingIds = nodes.map(({ task }) => task.id);
    return nodes.flatMap(({ task, progress, children }, index) => {
      const row: OutlineRow = {
        task,
        depth,
        progress,
        descendantCount: countNodes(children),
        levelCount: 1 + countLevels(children),
        isExpanded: !collapsedIds.has(task.id),
        moves: getOutlineMoves(task, { parent, siblingIds, index }),
      };
      return row.isExpanded ? [row, ...flattenSiblings(children, task, depth + 1)] : [row];
    });
  }
  return flattenSiblings(roots, null, 0);
}

/** Returns `rows` with the row at `index` collapsed. */
export function collapseRow(rows: readonly OutlineRow[], index: number): OutlineRow[] {
  const row = rows[index];
  if (!row) throw new RangeError(`index must be from 0 to ${rows.length - 1}, received ${index}`);
  const endIndex = rows.findIndex(({ depth }, otherIndex) => otherIndex > index && depth <= row.depth);
  const followingRows = endIndex === -1 ? [] : rows.slice(endIndex);
  return [...rows.slice(0, index), { ...row, isExpanded: false }, ...followingRows];
}

function countNodes(nodes: readonly OutlineNode[]): number {
  return nodes.reduce((nodeCount, node) => nodeCount + 1 + countNodes(node.children), 0);
}
