import type { PlannerTime } from '../dates/PlannerTime';
import { applyTaskEdits } from './applyTaskEdits';
import { MIN_WEIGHT, OPEN_STATUS_FIELDS, type Task, type TaskFields, UNSCHEDULED_FIELDS } from './Task';

export type NewTaskFields = Pick<TaskFields, 'title'> & Partial<TaskFields>;

type TaskIdentity = Pick<Task, 'id' | 'areaId' | 'parentId' | 'sortIndex' | 'source'>;

/** Returns a validated open task. */
export function createTask(identity: TaskIdentity, fields: NewTaskFields, time: PlannerTime): Task {
  const createdAt = time.now.toISOString();
  const emptyTask: Task = {
    ...identity,
    ...OPEN_STATUS_FIELDS,
    ...UNSCHEDULED_FIELDS,
    title: '',
    notes: null,
    priority: 'none',
    weight: MIN_WEIGHT,
    originalDueDate: null,
    carryCount: 0,
    nextOccurrenceId: null,
    isUnchangedCopy: false,
    createdAt,
    updatedAt: createdAt,
  };
  return applyTaskEdits(emptyTask, fields, time);
}
