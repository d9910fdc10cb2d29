import type { Task } from '../tasks/Task';
import type { TaskDestination } from './TaskDestination';

export const OUTLINE_MOVES = ['up', 'down', 'indent', 'outdent'] as const;
export type OutlineMove = (typeof OUTLINE_MOVES)[number];

/** The destination of each one-step move, or null where there is no sibling or parent to move past. */
export type OutlineMoves = Record<OutlineMove, TaskDestination | null>;

interface TaskPosition {
  parent: Task | null;
  siblingIds: readonly string[];
  /** The task's index in `siblingIds`. */
  index: number;
}

/** Includes an indent that is too deep, so that `moveTask` refuses it with a message. */
export function getOutlineMoves(
  { areaId, parentId }: Task,
  { parent, siblingIds, index }: TaskPosition,
): OutlineMoves {
  const previousId = siblingIds[index - 1];
  const nextId = siblingIds[index + 1];
  return {
    up: previousId === undefined ? null : getDestinationAfter(areaId, parentId, siblingIds[index - 2]),
    down: nextId === undefined ? null : getDestinationAfter(areaId, parentId, nextId),
    indent: previousId === undefined ? null : { areaId, parentId: previousId, position: 'last' },
    outdent: parent === null ? null : getDestinationAfter(areaId, parent.parentId, parent.id),
  };
}

/** Returns the position after `afterTaskId`, or the first position when it is undefined. */
export function getDestinationAfter(
  areaId: string,
  parentId: string | null,
  afterTaskId: string | undefined,
): TaskDestination {
  return { areaId, parentId, position: afterTaskId === undefined ? 'first' : { afterTaskId } };
}
