import { MAX_OUTLINE_LEVELS } from '../../domain/outline/outline';
import { getActiveMatch, getLineOutcome } from '../../domain/review/lineOutcome';
import type { Review, ReviewLine } from '../../domain/review/Review';
import { createTask, type NewTaskFields } from '../../domain/tasks/createTask';
import { getStatusFields } from '../../domain/tasks/getStatusFields';
import type { Task } from '../../domain/tasks/Task';
import { selectTaskPath } from '../../repositories/tasks/taskTreeRepository';
import { getNextSortIndex, SORT_INDEX_STEP } from '../tasks/taskPlacement';
import type { WriteScope } from '../write/WriteScope';

/**
 * Returns the tasks that `review` creates. The parent of each is its closest ancestor line that is a new or
 * a matched task; where that would make a fifth level, it becomes a sibling of that task instead.
 */
export async function planNewTasks(
  scope: WriteScope,
  review: Review,
  reminderOffsetMin: number | null,
): Promise<Task[]> {
  const tasks: Task[] = [];

  async function appendTask(line: ReviewLine, parent: Task | undefined): Promise<Task> {
    const group = { areaId: parent?.areaId ?? review.areaId, parentId: parent?.id ?? null };
    const previousSibling = tasks.findLast((task) => task.parentId === group.parentId);
    const sortIndex = previousSibling
      ? previousSibling.sortIndex + SORT_INDEX_STEP
      : await getNextSortIndex(scope.executor, group);
    const fields = getTaskFields(line, review, reminderOffsetMin);
    const task = {
      ...createTask({ id: scope.createUuid(), ...group, sortIndex, source: 'scan' }, fields, scope),
      ...getStatusFields(line.isDone ? 'done' : 'open', scope),
    };
    tasks.push(task);
    return task;
  }

  /** For the latest line at each depth, the ancestors that its children get, from the root downwards. */
  const pathsByDepth: Task[][] = [];
  for (const line of review.lines) {
    const ancestors = (pathsByDepth[line.depth - 1] ?? []).slice(0, MAX_OUTLINE_LEVELS - 1);
    const match = getActiveMatch(line);
    if (match) {
      pathsByDepth[line.depth] = await selectTaskPath(scope.executor, match.id);
    } else if (getLineOutcome(line) === 'create') {
      pathsByDepth[line.depth] = [...ancestors, await appendTask(line, ancestors.at(-1))];
    } else {
      pathsByDepth[line.depth] = ancestors;
    }
  }
  return tasks;
}

function getTaskFields(
  { title, acceptedSuggestion }: ReviewLine,
  review: Review,
  reminderOffsetMin: number | null,
): NewTaskFields {
  const dueDate = acceptedSuggestion?.dueDate ?? review.dueDate;
  const dueTime = acceptedSuggestion?.dueTime ?? null;
  return { title, dueDate, dueTime, reminderOffsetMin: dueTime === null ? null : reminderOffsetMin };
}
