import type { Task } from '../../src/domain/tasks/Task';
import { selectTasks, TASK_COLUMNS } from '../../src/repositories/tasks/taskTable';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { addTask, type TaskInput } from '../../src/services/tasks/addTask';
import { markTaskDone } from '../../src/services/tasks/closeTasks';
import { requireTask } from '../../src/services/tasks/requireTask';
import { WORK_AREA_ID } from './createTestContext';

/** Adds an undated task to Work unless `input` says otherwise. */
export function addTestTask(context: ServiceContext, input: Partial<TaskInput> = {}) {
  return addTask(context, { title: 'Write the report', areaId: WORK_AREA_ID, ...input });
}

/** Adds one task for each title, each a child of the one before. */
export async function addTaskChain<const Titles extends string[]>(context: ServiceContext, titles: Titles) {
  const tasks: Task[] = [];
  for (const title of titles) tasks.push(await addTestTask(context, { title, parentId: tasks.at(-1)?.id }));
  return tasks as { [Index in keyof Titles]: Task };
}

/** Adds and completes `taskCount` tasks of weight 1. */
export async function addCompletedTasks(context: ServiceContext, taskCount: number) {
  const tasks: Task[] = [];
  for (let index = 0; index < taskCount; index += 1) {
    const task = await addTestTask(context, { title: `Completed task ${index + 1}` });
    await markTaskDone(context, task.id);
    tasks.push(task);
  }
  return tasks;
}

export function getStoredTask({ database }: ServiceContext, taskId: string) {
  return database.runQuery((executor) => requireTask(executor, taskId));
}

/** Returns every task in insertion order. */
export function listStoredTasks({ database }: ServiceContext) {
  return database.runQuery((executor) =>
    selectTasks(executor, `SELECT ${TASK_COLUMNS} FROM tasks ORDER BY rowid`),
  );
}
