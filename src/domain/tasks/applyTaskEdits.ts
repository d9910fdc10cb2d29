import type { IsoDate } from '../dates/isoDate';
import { getCalendarDateForToday } from '../dates/plannerDate';
import type { PlannerTime } from '../dates/PlannerTime';
import { areRepeatRulesEqual } from '../recurrence/areRepeatRulesEqual';
import { normalizeSingleLine } from '../text/normalizeText';
import { assertNoError } from '../ValidationError';
import { type Task, type TaskFields, UNSCHEDULED_FIELDS } from './Task';
import {
  clampWeight,
  getNotesError,
  getScheduleError,
  getTitleError,
  normalizeNotes,
} from './taskValidation';

/** Returns `task` with validated `edits` and the fields that follow from them. Undefined keeps a field. */
export function applyTaskEdits(task: Task, edits: Partial<TaskFields>, time: PlannerTime): Task {
  const { title = task.title, notes = task.notes, priority = task.priority, weight = task.weight } = edits;
  assertNoError(getTitleError(title) ?? getNotesError(notes ?? '') ?? getScheduleError(edits));
  return {
    ...applyScheduleEdits(task, edits, time),
    title: normalizeSingleLine(title),
    notes: normalizeNotes(notes),
    priority,
    weight: clampWeight(weight),
  };
}

function applyScheduleEdits(task: Task, edits: Partial<TaskFields>, time: PlannerTime): Task {
  const dueDate = getEditedDueDate(task, edits, time);
  const originalDueDate = task.carryCount === 0 ? dueDate : task.originalDueDate;
  if (dueDate === null) return { ...task, ...UNSCHEDULED_FIELDS, originalDueDate };

  const {
    dueTime = task.dueTime,
    reminderOffsetMin = task.reminderOffsetMin,
    repeatRule = task.repeatRule,
  } = edits;
  const hasNewDate = dueDate !== task.dueDate;
  const hasNewSchedule = hasNewDate || !areRepeatRulesEqual(repeatRule, task.repeatRule);
  const repeatAnchorDate = hasNewSchedule ? dueDate : task.repeatAnchorDate;
  return {
    ...task,
    dueDate,
    dueTime,
    reminderOffsetMin,
    repeatRule,
    repeatAnchorDate: repeatRule ? repeatAnchorDate : null,
    plannedAt: hasNewDate ? time.now.toISOString() : task.plannedAt,
    originalDueDate,
  };
}

/** Setting a time, a reminder or a repeat rule on a task without a date dates it today. */
function getEditedDueDate(task: Task, edits: Partial<TaskFields>, time: PlannerTime): IsoDate | null {
  const { dueDate: requestedDate = task.dueDate, dueTime = task.dueTime } = edits;
  const needsDate = (edits.dueTime ?? edits.reminderOffsetMin ?? edits.repeatRule ?? null) !== null;
  const dueDate = requestedDate ?? (needsDate ? time.today : null);
  const isRescheduled = dueDate !== task.dueDate || dueTime !== task.dueTime;
  if (isRescheduled && dueDate === time.today && dueTime !== null) {
    return getCalendarDateForToday(dueTime, time.now, time.dayStartHour);
  }
  return dueDate;
}
