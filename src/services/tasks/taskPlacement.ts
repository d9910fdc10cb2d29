import { MAX_OUTLINE_LEVELS, OUTLINE_DEPTH_MESSAGE } from '../../domain/outline/outline';
import type { SiblingPosition } from '../../domain/outline/TaskDestination';
import { createUpdateChange } from '../../domain/RowChange';
import type { Task } from '../../domain/tasks/Task';
import type { TaskChange } from '../../domain/tasks/TaskChange';
import { ValidationError } from '../../domain/ValidationError';
import type { SqlExecutor } from '../../platform/Database';
import {
  selectFollowingSiblings,
  selectSortIndexBound,
  selectTaskPath,
  type SiblingGroup,
} from '../../repositories/tasks/taskTreeRepository';
import { requireTask } from './requireTask';

/** The gap between new siblings, which lets most moves change one row. */
export const SORT_INDEX_STEP = 65_536;

interface Placement {
  sortIndex: number;
  /** The siblings that shift because no `sortIndex` was free. */
  siblingChanges: TaskChange[];
}

/**
 * Returns `group` with the area of its parent. Throws when a subtree of `levelCount` levels would
 * be too deep there, or when the parent lies inside the subtree at `rootId`.
 */
export async function resolveSiblingGroup(
  executor: SqlExecutor,
  { areaId, parentId }: SiblingGroup,
  { rootId, levelCount }: { rootId: string; levelCount: number },
): Promise<SiblingGroup> {
  if (parentId === null) return { areaId, parentId };
  const parent = await requireTask(executor, parentId);
  const parentPath = await selectTaskPath(executor, parentId);
  if (parentPath.some((ancestor) => ancestor.id === rootId)) {
    throw new ValidationError('A task cannot go inside itself or one of its subtasks.');
  }
  if (parentPath.length + levelCount > MAX_OUTLINE_LEVELS) throw new ValidationError(OUTLINE_DEPTH_MESSAGE);
  return { areaId: parent.areaId, parentId };
}

export async function getNextSortIndex(executor: SqlExecutor, group: SiblingGroup): Promise<number> {
  return (await selectSortIndexBound(executor, group, 'max')) + SORT_INDEX_STEP;
}

export async function findPlacement(
  executor: SqlExecutor,
  group: SiblingGroup,
  position: SiblingPosition,
): Promise<Placement> {
  if (position === 'last') return { sortIndex: await getNextSortIndex(executor, group), siblingChanges: [] };
  if (position === 'first') {
    const minSortIndex = await selectSortIndexBound(executor, group, 'min');
    return { sortIndex: minSortIndex - SORT_INDEX_STEP, siblingChanges: [] };
  }
  return findPlacementAfter(executor, await requireTask(executor, position.afterTaskId));
}

async function findPlacementAfter(executor: SqlExecutor, previous: Task): Promise<Placement> {
  const [next] = await selectFollowingSiblings(executor, previous, 1);
  const gap = next ? next.sortIndex - previous.sortIndex : 2 * SORT_INDEX_STEP;
  if (gap >= 2) return { sortIndex: previous.sortIndex + Math.floor(gap / 2), siblingChanges: [] };

  const followingSiblings = await selectFollowingSiblings(executor, previous);
  return {
    sortIndex: previous.sortIndex + SORT_INDEX_STEP,
    siblingChanges: followingSiblings.map((sibling) =>
      createUpdateChange(sibling, { sortIndex: sibling.sortIndex + 2 * SORT_INDEX_STEP }),
    ),
  };
}

/** Returns `changes` with the record that the parent of `task` loses a subtask; see `isUnchangedCopy`. */
export async function addParentChange(
  executor: SqlExecutor,
  task: Task,
  changes: TaskChange[],
): Promise<TaskChange[]> {
  const parent = task.parentId === null ? null : await requireTask(executor, task.parentId);
  if (!parent?.isUnchangedCopy) return changes;

  // The parent can also be a shifted sibling, and a row appears at most once in a write.
  const plannedParent = changes.find(({ before }) => before?.id === parent.id)?.after;
  return [
    ...changes.filter(({ before }) => before?.id !== parent.id),
    createUpdateChange(parent, { ...plannedParent, isUnchangedCopy: false }),
  ];
}
