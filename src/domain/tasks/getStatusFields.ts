import type { PlannerTime } from '../dates/PlannerTime';
import { OPEN_STATUS_FIELDS, type Task, type TaskStatus } from './Task';

type StatusFields = Pick<Task, keyof typeof OPEN_STATUS_FIELDS>;

/** Returns the fields of a task that enters `status` at the given time. */
export function getStatusFields(status: TaskStatus, { now, today }: PlannerTime): StatusFields {
  switch (status) {
    case 'open':
      return OPEN_STATUS_FIELDS;
    case 'done':
      return { ...OPEN_STATUS_FIELDS, status, completedAt: now.toISOString(), completedDate: today };
    case 'cancelled':
      return { ...OPEN_STATUS_FIELDS, status, cancelledAt: now.toISOString() };
  }
}
