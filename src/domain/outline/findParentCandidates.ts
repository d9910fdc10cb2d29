import type { Task } from '../tasks/Task';
import { countLevels, MAX_OUTLINE_LEVELS, type OutlineNode } from './outline';

export interface ParentCandidate {
  task: Task;
  /** From the root to the candidate's own parent. */
  ancestorTitles: string[];
}

/**
 * Returns, in outline order, the open tasks of `roots` under which `subtree` makes no cycle and no fifth
 * level. Omit `subtree` for a new task.
 */
export function findParentCandidates(
  roots: readonly OutlineNode[],
  subtree?: OutlineNode,
): ParentCandidate[] {
  const maxParentLevel = MAX_OUTLINE_LEVELS - (subtree ? countLevels([subtree]) : 1);

  function collectCandidates(nodes: readonly OutlineNode[], ancestorTitles: string[]): ParentCandidate[] {
    if (ancestorTitles.length >= maxParentLevel) return [];
    return nodes
      .filter(({ task }) => task.id !== subtree?.task.id)
      .flatMap(({ task, children }) => {
        const descendants = collectCandidates(children, [...ancestorTitles, task.title]);
        return task.status === 'open' ? [{ task, ancestorTitles }, ...descendants] : descendants;
      });
  }

  return collectCandidates(roots, []);
}
