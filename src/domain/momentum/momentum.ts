import { toLocalInstant } from '../dates/clockTime';
import type { IsoDate } from '../dates/isoDate';
import type { Task } from '../tasks/Task';

export const PLANNING_POINTS = 20;
export const PRIORITY_POINTS = 20;
export const COMPLETION_POINTS = 60;
export const MAX_MOMENTUM = PLANNING_POINTS + PRIORITY_POINTS + COMPLETION_POINTS;
const PLANNING_DEADLINE = '12:00';

export interface MomentumDay {
  date: IsoDate;
  planningPts: number;
  priorityPts: number;
  completionPts: number;
  total: number;
}

export type MomentumFields = Pick<Task, 'dueDate' | 'plannedAt' | 'priority' | 'status' | 'weight'>;

/**
 * Scores `date` from its `tasks`: the non-cancelled tasks due on it and the overdue tasks completed
 * on it. Two tasks planned at 09:00, one with high priority and one done, give 20 + 20 + 30 = 70.
 */
export function calculateMomentum(date: IsoDate, tasks: readonly MomentumFields[]): MomentumDay {
  const deadline = toLocalInstant(date, PLANNING_DEADLINE).toISOString();
  const isPlanned = tasks.some(
    ({ dueDate, plannedAt }) => dueDate === date && plannedAt !== null && plannedAt <= deadline,
  );
  const plannedWeight = sumWeights(tasks);
  const doneWeight = sumWeights(tasks.filter((task) => task.status === 'done'));

  const planningPts = isPlanned ? PLANNING_POINTS : 0;
  const priorityPts = tasks.some((task) => task.priority === 'high') ? PRIORITY_POINTS : 0;
  const completionPts =
    plannedWeight === 0 ? 0 : Math.round((COMPLETION_POINTS * doneWeight) / plannedWeight);
  return { date, planningPts, priorityPts, completionPts, total: planningPts + priorityPts + completionPts };
}

function sumWeights(tasks: readonly MomentumFields[]): number {
  return tasks.reduce((sum, task) => sum + task.weight, 0);
}
