import type { Task } from '../../domain/tasks/Task';
import { ValidationError } from '../../domain/ValidationError';
import type { SqlExecutor } from '../../platform/Database';
import { selectTask } from '../../repositories/tasks/taskRepository';

export async function requireTask(executor: SqlExecutor, taskId: string): Promise<Task> {
  const task = await selectTask(executor, taskId);
  if (!task) throw new ValidationError('That task no longer exists.');
  return task;
}
