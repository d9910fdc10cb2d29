import type { OutlineNode } from '../outline/outline';
import { createNextOccurrence, type OccurrenceContext } from '../recurrence/createNextOccurrence';
import { createInsertChange } from '../RowChange';
import { getStatusFields } from './getStatusFields';
import { createTaskUpdate, type TaskChange } from './TaskChange';

export interface ClosingOptions {
  status: 'done' | 'cancelled';
  /** The tasks to close. Others in the tree keep their status. */
  taskIds: ReadonlySet<string>;
  /** Whether a repeating task that closes creates its next occurrence. */
  createsOccurrences: boolean;
}

/** Returns the changes that complete or cancel tasks in the tree at `node`. */
export function createClosingChanges(
  node: OutlineNode,
  options: ClosingOptions,
  context: OccurrenceContext,
): TaskChange[] {
  const { task } = node;
  const childOptions = task.repeatRule ? { ...options, createsOccurrences: false } : options;
  const childChanges = node.children.flatMap((child) => createClosingChanges(child, childOptions, context));
  if (!options.taskIds.has(task.id) || task.status === options.status) return childChanges;

  const needsOccurrence = options.createsOccurrences && task.nextOccurrenceId === null;
  const copies = needsOccurrence ? createNextOccurrence(omitPastOccurrences(node), context) : [];
  const fields = {
    ...getStatusFields(options.status, context),
    nextOccurrenceId: copies[0]?.id ?? task.nextOccurrenceId,
  };
  return [createTaskUpdate(task, fields, context.now), ...childChanges, ...copies.map(createInsertChange)];
}

/** Keeps only the latest occurrence of each descendant that repeated on its own before `node` did. */
function omitPastOccurrences(node: OutlineNode): OutlineNode {
  const children = node.children.filter(({ task }) => task.nextOccurrenceId === null);
  return { ...node, children: children.map(omitPastOccurrences) };
}
