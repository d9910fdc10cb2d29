import { createUpdateChange, type RowChange } from '../RowChange';
import type { Task } from './Task';

export type TaskChange = RowChange<Task>;

/** Returns the update that sets `fields` and records that the user changed `task` at `now`. */
export function createTaskUpdate(task: Task, fields: Partial<Task>, now: Date): TaskChange {
  return createUpdateChange(task, { ...fields, isUnchangedCopy: false, updatedAt: now.toISOString() });
}
