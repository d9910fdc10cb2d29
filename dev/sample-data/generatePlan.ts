import { PRIORITIES } from '../../src/domain/tasks/Task';
import { generateTitle } from './generateTitle';
import { SAMPLE_PLAN, type SampleArea, type SampleTask } from './samplePlan';

const TODAY_TASK_COUNT = 30;
const OPEN_TASK_COUNT = 300;
const UPCOMING_DAY_COUNT = 45;
const OVERDUE_DAY_COUNT = 60;
/** At this rate 50,000 tasks span ten years. */
const HISTORY_TASKS_PER_DAY = 14;
const SAMPLE_HISTORY_TASK_COUNT = 15;

/** Returns the sample plan with a short history. */
export function generateSamplePlan(): SampleArea[] {
  const history = generateTasks(SAMPLE_HISTORY_TASK_COUNT, (index) => ({
    dayOffset: -2 - 4 * index,
    isDone: true,
  }));
  return distributeTasks(SAMPLE_PLAN, history);
}

/** Returns exactly `taskCount` tasks: 30 due today, up to 300 open in all, and the rest completed earlier. */
export function generateLargePlan(taskCount: number): SampleArea[] {
  const tasks = generateTasks(taskCount, (index) => {
    if (index < TODAY_TASK_COUNT) return { dayOffset: 0 };
    if (index < OPEN_TASK_COUNT) {
      return { dayOffset: 1 + (index % UPCOMING_DAY_COUNT), reminderOffsetMin: index % 5 === 0 ? 15 : null };
    }
    return { dayOffset: -1 - Math.floor((index - OPEN_TASK_COUNT) / HISTORY_TASKS_PER_DAY), isDone: true };
  });
  const emptyAreas = SAMPLE_PLAN.map((area) => ({ ...area, tasks: [] }));
  return distributeTasks(emptyAreas, tasks.reverse());
}

/** Returns `plan` with `overdueCount` more open tasks in its first area, all due before today. */
export function addOverdueTasks(plan: SampleArea[], overdueCount: number): SampleArea[] {
  const tasks = generateTasks(overdueCount, (index) => ({ dayOffset: -1 - (index % OVERDUE_DAY_COUNT) }));
  return [...distributeTasks(plan.slice(0, 1), tasks), ...plan.slice(1)];
}

function generateTasks(length: number, getFields: (index: number) => Partial<SampleTask>): SampleTask[] {
  return Array.from({ length }, (_, index) => ({
    title: generateTitle(index),
    notes: index % 10 === 0 ? 'Ask for the latest version first, then compare it with last month’s.' : null,
    priority: PRIORITIES[index % 7] ?? 'none',
    ...getFields(index),
  }));
}

function distributeTasks(areas: SampleArea[], tasks: SampleTask[]): SampleArea[] {
  return areas.map((area, areaIndex) => ({
    ...area,
    tasks: [...area.tasks, ...tasks.filter((_, index) => index % areas.length === areaIndex)],
  }));
}
