import { createCarryChange } from '../../domain/tasks/carry';
import { selectOverdueTasks } from '../../repositories/tasks/taskRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import { requireTask } from './requireTask';

export async function carryTask(context: ServiceContext, taskId: string): Promise<void> {
  await runWrite(context, async (scope) => {
    const task = await requireTask(scope.executor, taskId);
    return { taskChanges: [createCarryChange(task, scope)] };
  });
}

/** Carries every overdue task in an active area to today. Resolves with their count. */
export async function carryOverdueTasks(context: ServiceContext): Promise<number> {
  const { taskChanges } = await runWrite(context, async (scope) => {
    const tasks = await selectOverdueTasks(scope.executor, scope.today);
    return { taskChanges: tasks.map((task) => createCarryChange(task, scope)) };
  });
  return taskChanges.length;
}
