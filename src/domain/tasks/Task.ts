import type { ClockTime } from '../dates/clockTime';
import type { IsoDate, IsoInstant } from '../dates/isoDate';
import type { RepeatRule } from '../recurrence/RepeatRule';

/** In ascending order of importance. */
export const PRIORITIES = ['none', 'low', 'med', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const TASK_STATUSES = ['open', 'done', 'cancelled'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TASK_SOURCES = ['manual', 'scan'] as const;
type TaskSource = (typeof TASK_SOURCES)[number];

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MIN_WEIGHT = 1;
export const MAX_WEIGHT = 10;
export const MAX_REMINDER_OFFSET_MIN = 30 * 24 * 60;

/** The fields that the user edits directly. A time, a reminder and a repeat rule each need `dueDate`. */
export interface TaskFields {
  title: string;
  notes: string | null;
  dueDate: IsoDate | null;
  dueTime: ClockTime | null;
  priority: Priority;
  weight: number;
  reminderOffsetMin: number | null;
  repeatRule: RepeatRule | null;
}

export interface Task extends TaskFields {
  id: string;
  areaId: string;
  parentId: string | null;
  sortIndex: number;
  status: TaskStatus;
  completedAt: IsoInstant | null;
  /** The planner date at `completedAt`, stored because the time zone and day start can change. */
  completedDate: IsoDate | null;
  cancelledAt: IsoInstant | null;
  /** The instant at which the task received its current `dueDate`. */
  plannedAt: IsoInstant | null;
  /** Follows `dueDate` while `carryCount` is 0 and is fixed afterwards. */
  originalDueDate: IsoDate | null;
  carryCount: number;
  /** The date from which `repeatRule` counts. Carrying does not change it. */
  repeatAnchorDate: IsoDate | null;
  nextOccurrenceId: string | null;
  /** True from the creation of a repeat occurrence, or of a subtask in it, until its first change. */
  isUnchangedCopy: boolean;
  source: TaskSource;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}

/** A task as lists outside its outline show it. */
export interface TaskListItem extends Task {
  parentTitle: string | null;
}

export const OPEN_STATUS_FIELDS = {
  status: 'open',
  completedAt: null,
  completedDate: null,
  cancelledAt: null,
} satisfies Partial<Task>;

export const UNSCHEDULED_FIELDS = {
  dueDate: null,
  dueTime: null,
  reminderOffsetMin: null,
  repeatRule: null,
  repeatAnchorDate: null,
  plannedAt: null,
} satisfies Partial<Task>;
