import type { Task } from '../tasks/Task';

export const MAX_OUTLINE_LEVELS = 4;

export const OUTLINE_DEPTH_MESSAGE = `An outline can be ${MAX_OUTLINE_LEVELS} levels deep at most.`;

/** The fields from which structure and progress are derived. */
export type OutlineFields = Pick<Task, 'id' | 'parentId' | 'status' | 'weight'>;

export interface OutlineNode<Item extends OutlineFields = Task> {
  task: Item;
  /** From 0 to 1. */
  progress: number;
  children: OutlineNode<Item>[];
}

/** Returns the trees of `tasks`, keeping their order. A task whose parent is not in `tasks` is a root. */
export function buildOutline<Item extends OutlineFields>(tasks: readonly Item[]): OutlineNode<Item>[] {
  const childrenByParentId = new Map<string | null, Item[]>(tasks.map((task) => [task.id, []]));
  const rootTasks: Item[] = [];
  for (const task of tasks) (childrenByParentId.get(task.parentId) ?? rootTasks).push(task);

  function buildNode(task: Item): OutlineNode<Item> {
    const children = (childrenByParentId.get(task.id) ?? []).map(buildNode);
    const ownProgress = task.status === 'done' ? 1 : 0;
    return { task, progress: getWeightedProgress(children) ?? ownProgress, children };
  }
  return rootTasks.map(buildNode);
}

/**
 * Returns Σ(weight × progress) ÷ Σ(weight) over the non-cancelled `nodes`, or null when there is none.
 * A done task of weight 3 and an open task of weight 1 give 0.75.
 */
export function getWeightedProgress(nodes: readonly OutlineNode<OutlineFields>[]): number | null {
  let totalWeight = 0;
  let doneWeight = 0;
  for (const { task, progress } of nodes) {
    if (task.status === 'cancelled') continue;
    totalWeight += task.weight;
    doneWeight += task.weight * progress;
  }
  return totalWeight === 0 ? null : doneWeight / totalWeight;
}

/** Returns the number of levels in the deepest of `nodes`: 1 for leaves, 0 for no nodes. */
export function countLevels(nodes: readonly OutlineNode<OutlineFields>[]): number {
  return nodes.reduce((levelCount, node) => Math.max(levelCount, 1 + countLevels(node.children)), 0);
}

/** Rounds `progress` to a whole percent that is 0 or 100 only when it is exactly so. */
export function toPercent(progress: number): number {
  if (progress === 0 || progress === 1) return progress * 100;
  return Math.min(99, Math.max(1, Math.round(progress * 100)));
}
