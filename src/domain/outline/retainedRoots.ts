import type { OutlineNode } from './outline';

export interface AreaOutline {
  /** The trees that hold an open task, in sibling order. */
  activeRoots: OutlineNode[];
  /** The loaded pages of the other trees, most recently finished first. */
  finishedRoots: OutlineNode[];
  finishedCount: number;
}

/** Returns the ids of the roots that are active in `previous` and finished in `next`. */
export function getNewlyFinishedIds(previous: AreaOutline, next: AreaOutline): string[] {
  const activeIds = new Set(previous.activeRoots.map(({ task }) => task.id));
  return next.finishedRoots.map(({ task }) => task.id).filter((id) => activeIds.has(id));
}

/** Returns `outline` with the finished roots `retainedIds` at their positions among the active roots. */
export function retainFinishedRoots(outline: AreaOutline, retainedIds: readonly string[]): AreaOutline {
  const retainedRoots = outline.finishedRoots.filter(({ task }) => retainedIds.includes(task.id));
  return {
    activeRoots: [...outline.activeRoots, ...retainedRoots].sort(
      (first, second) => first.task.sortIndex - second.task.sortIndex,
    ),
    finishedRoots: outline.finishedRoots.filter((root) => !retainedRoots.includes(root)),
    finishedCount: outline.finishedCount - retainedRoots.length,
  };
}
