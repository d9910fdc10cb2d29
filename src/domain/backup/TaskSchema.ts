import * as v from 'valibot';
import { ClockTimeSchema, IsoDateSchema, IsoInstantSchema } from '../dates/dateSchemas';
import { MAX_REPEAT_INTERVAL, REPEAT_UNITS, WEEKDAYS } from '../recurrence/RepeatRule';
import {
  MAX_NOTES_LENGTH,
  MAX_REMINDER_OFFSET_MIN,
  MAX_TITLE_LENGTH,
  MAX_WEIGHT,
  MIN_WEIGHT,
  PRIORITIES,
  TASK_SOURCES,
  TASK_STATUSES,
} from '../tasks/Task';
import { normalizeNotes } from '../tasks/taskValidation';
import { formatCount } from '../text/formatCount';
import type { BackupTask } from './Backup';
import {
  CountSchema,
  createRangeSchema,
  IdSchema,
  IntegerSchema,
  isWithinLength,
  SingleLineSchema,
} from './valueSchemas';

const RepeatRuleSchema = v.object({
  unit: v.picklist(REPEAT_UNITS),
  interval: createRangeSchema(1, MAX_REPEAT_INTERVAL),
  weekdays: v.pipe(
    v.array(v.picklist(WEEKDAYS)),
    v.transform((weekdays) => WEEKDAYS.filter((weekday) => weekdays.includes(weekday))),
  ),
});

const TaskFieldsSchema = v.object({
  id: IdSchema,
  areaId: IdSchema,
  parentId: v.nullable(IdSchema),
  title: SingleLineSchema,
  notes: v.pipe(v.nullable(v.string()), v.transform(normalizeNotes)),
  dueDate: v.nullable(IsoDateSchema),
  dueTime: v.nullable(ClockTimeSchema),
  priority: v.picklist(PRIORITIES),
  weight: createRangeSchema(MIN_WEIGHT, MAX_WEIGHT),
  status: v.picklist(TASK_STATUSES),
  completedAt: v.nullable(IsoInstantSchema),
  completedDate: v.nullable(IsoDateSchema),
  cancelledAt: v.nullable(IsoInstantSchema),
  reminderOffsetMin: v.nullable(createRangeSchema(0, MAX_REMINDER_OFFSET_MIN)),
  plannedAt: v.nullable(IsoInstantSchema),
  originalDueDate: v.nullable(IsoDateSchema),
  carryCount: CountSchema,
  repeatRule: v.nullable(RepeatRuleSchema),
  repeatAnchorDate: v.nullable(IsoDateSchema),
  nextOccurrenceId: v.nullable(IdSchema),
  isUnchangedCopy: v.boolean(),
  source: v.picklist(TASK_SOURCES),
  sortIndex: IntegerSchema,
  rowIndex: CountSchema,
  createdAt: IsoInstantSchema,
  updatedAt: IsoInstantSchema,
});

/** Mirrors the constraints of the `tasks` table. Each message completes a sentence that names the task. */
export const TaskSchema: v.GenericSchema<unknown, BackupTask> = v.pipe(
  TaskFieldsSchema,
  v.check((task) => task.title !== '', 'has an empty title'),
  v.check(
    (task) => isWithinLength(task.title, MAX_TITLE_LENGTH),
    `has a title of more than ${formatCount(MAX_TITLE_LENGTH, 'character')}`,
  ),
  v.check(
    (task) => isWithinLength(task.notes ?? '', MAX_NOTES_LENGTH),
    `has notes of more than ${formatCount(MAX_NOTES_LENGTH, 'character')}`,
  ),
  v.check(
    (task) => (task.status === 'done') === (task.completedAt !== null),
    'has a “status” that does not match its “completedAt”',
  ),
  v.check(
    (task) => (task.status === 'done') === (task.completedDate !== null),
    'has a “status” that does not match its “completedDate”',
  ),
  v.check(
    (task) => (task.status === 'cancelled') === (task.cancelledAt !== null),
    'has a “status” that does not match its “cancelledAt”',
  ),
  v.check(
    (task) => (task.repeatRule === null) === (task.repeatAnchorDate === null),
    'has only one of “repeatRule” and “repeatAnchorDate”',
  ),
  v.check(
    (task) => task.dueDate !== null || (task.dueTime ?? task.reminderOffsetMin ?? task.repeatRule) === null,
    'has a time, reminder or repeat but no date',
  ),
);
