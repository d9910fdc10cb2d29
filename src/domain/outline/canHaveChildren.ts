import { MAX_OUTLINE_LEVELS } from './outline';

/** `depth` is the number of ancestors, so 0 for a root task. */
export function canHaveChildren(depth: number): boolean {
  return depth + 1 < MAX_OUTLINE_LEVELS;
}
