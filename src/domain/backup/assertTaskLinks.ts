import { MAX_OUTLINE_LEVELS } from '../outline/outline';
import type { Task } from '../tasks/Task';
import type { Backup } from './Backup';
import { assertEachRow, assertUniqueKeys } from './rowErrors';

type GetLinkedTask = (task: Task) => Task | undefined;

/** Checks each task's area, parent and next occurrence. Task identifiers must be unique. */
export function assertTaskLinks({ areas, tasks }: Backup): void {
  const areaIds = new Set(areas.map(({ id }) => id));
  const tasksById = new Map<string | null, Task>(tasks.map((task) => [task.id, task]));
  const getParent: GetLinkedTask = (task) => tasksById.get(task.parentId);
  const getNextOccurrence: GetLinkedTask = (task) => tasksById.get(task.nextOccurrenceId);

  assertEachRow('tasks', tasks, 'is in an area that is missing', (task) => areaIds.has(task.areaId));
  assertOutline(tasks, getParent);
  assertOccurrences(tasks, getNextOccurrence);
}

function assertOutline(tasks: readonly Task[], getParent: GetLinkedTask): void {
  assertEachRow(
    'tasks',
    tasks,
    'is a subtask of a task that is missing',
    (task) => task.parentId === null || getParent(task) !== undefined,
  );
  assertEachRow(
    'tasks',
    tasks,
    'is not in the same area as its parent',
    (task) => task.parentId === null || getParent(task)?.areaId === task.areaId,
  );
  const cyclicTask = findCyclicTask(tasks, getParent);
  assertEachRow('tasks', tasks, 'is nested inside itself', (task) => task !== cyclicTask);
  assertEachRow(
    'tasks',
    tasks,
    `is nested more than ${MAX_OUTLINE_LEVELS} levels deep`,
    (task) => getOutlineLevel(task, getParent) <= MAX_OUTLINE_LEVELS,
  );
}

function assertOccurrences(tasks: readonly Task[], getNextOccurrence: GetLinkedTask): void {
  assertEachRow(
    'tasks',
    tasks,
    'repeats as a task that is missing',
    (task) => task.nextOccurrenceId === null || getNextOccurrence(task) !== undefined,
  );
  const cyclicTask = findCyclicTask(tasks, getNextOccurrence);
  assertEachRow('tasks', tasks, 'has repeats that lead back to itself', (task) => task !== cyclicTask);
  assertUniqueKeys(
    'tasks',
    tasks,
    'shares its next repeat with another task',
    (task) => task.nextOccurrenceId,
  );
}

/** Returns 1 for a task without a parent. */
function getOutlineLevel(task: Task, getParent: GetLinkedTask): number {
  let level = 1;
  for (let ancestor = getParent(task); ancestor; ancestor = getParent(ancestor)) level += 1;
  return level;
}

/** Returns a task from which the links lead back to it. Follows each link once. */
function findCyclicTask(tasks: readonly Task[], getLinkedTask: GetLinkedTask): Task | undefined {
  const traversalIndexByTask = new Map<Task, number>();
  for (const [traversalIndex, startTask] of tasks.entries()) {
    let task: Task | undefined = startTask;
    while (task && !traversalIndexByTask.has(task)) {
      traversalIndexByTask.set(task, traversalIndex);
      task = getLinkedTask(task);
    }
    if (task && traversalIndexByTask.get(task) === traversalIndex) return task;
  }
  return undefined;
}
