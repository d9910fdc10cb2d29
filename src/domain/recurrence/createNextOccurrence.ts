import { addDaysToIsoDate, countDaysBetween, type IsoDate } from '../dates/isoDate';
import type { PlannerTime } from '../dates/PlannerTime';
import type { OutlineNode } from '../outline/outline';
import { getCarryDate } from '../tasks/carry';
import { OPEN_STATUS_FIELDS, type Task } from '../tasks/Task';
import { getNextOccurrenceDate } from './getNextOccurrenceDate';

export interface OccurrenceContext extends PlannerTime {
  createUuid: () => string;
}

/**
 * Returns an open copy of `root` on the next date of its schedule, followed by open copies of its
 * descendants. Returns no tasks when `root` does not repeat.
 */
export function createNextOccurrence(root: OutlineNode, context: OccurrenceContext): Task[] {
  const { repeatRule, repeatAnchorDate, dueDate, originalDueDate, parentId } = root.task;
  if (repeatRule === null || repeatAnchorDate === null || dueDate === null) return [];

  const nextDate = getNextOccurrenceDate(repeatRule, repeatAnchorDate, getCarryDate(dueDate, context.today));
  // Subtasks shift from the dates first planned, so carrying one occurrence does not move later ones.
  const shiftDayCount = countDaysBetween(originalDueDate ?? dueDate, nextDate);

  function copyChildren(node: OutlineNode, parentCopyId: string): Task[] {
    return node.children.flatMap((child) => {
      const plannedDate = child.task.dueDate && child.task.originalDueDate;
      const shiftedDate = plannedDate && addDaysToIsoDate(plannedDate, shiftDayCount);
      const childCopy = copyTask(child.task, parentCopyId, shiftedDate, context);
      return [childCopy, ...copyChildren(child, childCopy.id)];
    });
  }
  const occurrence = copyTask(root.task, parentId, nextDate, context);
  return [occurrence, ...copyChildren(root, occurrence.id)];
}

function copyTask(
  task: Task,
  parentId: string | null,
  dueDate: IsoDate | null,
  { now, createUuid }: OccurrenceContext,
): Task {
  const createdAt = now.toISOString();
  return {
    ...task,
    ...OPEN_STATUS_FIELDS,
    id: createUuid(),
    parentId,
    dueDate,
    originalDueDate: dueDate,
    plannedAt: dueDate === null ? null : createdAt,
    carryCount: 0,
    nextOccurrenceId: null,
    isUnchangedCopy: true,
    createdAt,
    updatedAt: createdAt,
  };
}
