import { BOARDS } from '../../domain/boards/boardCatalogue';
import { grantAward, reverseAward } from '../../domain/rewards/awards';
import type { Award, Milestone } from '../../domain/rewards/Progress';
import type { Task } from '../../domain/tasks/Task';
import type { TaskChange } from '../../domain/tasks/TaskChange';
import { deleteAwards, saveAwards, selectAwards } from '../../repositories/awardRepository';
import { saveProgress, selectProgress } from '../../repositories/progressRepository';
import type { WriteScope } from '../write/WriteScope';

/**
 * Grants an award for each existing task that became done, and reverses the stored award of each
 * that stopped being done. Inserts and deletes change no reward. Returns the milestones reached.
 */
export async function updateRewards(scope: WriteScope, changes: readonly TaskChange[]): Promise<Milestone[]> {
  const completedTasks: Task[] = [];
  const reversedTaskIds: string[] = [];
  for (const { before, after } of changes) {
    if (!before || !after || before.status === after.status) continue;
    if (after.status === 'done') completedTasks.push(after);
    if (before.status === 'done') reversedTaskIds.push(after.id);
  }
  if (reversedTaskIds.length > 0) await reverseAwards(scope, reversedTaskIds);
  return completedTasks.length > 0 ? grantAwards(scope, completedTasks) : [];
}

async function reverseAwards({ executor }: WriteScope, taskIds: readonly string[]): Promise<void> {
  const awards = await selectAwards(executor, taskIds);
  await saveProgress(executor, awards.reduce(reverseAward, await selectProgress(executor)));
  await deleteAwards(executor, taskIds);
}

async function grantAwards({ executor, isPro }: WriteScope, tasks: readonly Task[]): Promise<Milestone[]> {
  let progress = await selectProgress(executor);
  const awards: Award[] = [];
  const milestones: Milestone[] = [];
  for (const task of tasks) {
    const grant = grantAward(progress, task, { boards: BOARDS, isPro });
    progress = grant.progress;
    awards.push(grant.award);
    milestones.push(...grant.milestones);
  }
  await saveAwards(executor, awards);
  await saveProgress(executor, progress);
  return milestones;
}
