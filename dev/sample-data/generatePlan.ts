import { PRIORITIES } from '../../src/domain/tasks/Task';
import { SAMPLE_PLAN, type SampleArea, type SampleTask } from './samplePlan';

const TODAY_TASK_COUNT = 30;
const OPEN_TASK_COUNT = 300;
const UPCOMING_DAY_COUNT = 45;
/** At this rate 50,000 tasks span ten years. */
const HISTORY_TASKS_PER_DAY = 14;
const SAMPLE_HISTORY_TASK_COUNT = 15;

const VERBS = ['Review', 'Order', 'Update', 'Sort out', 'Check', 'Plan', 'Finish'];
const NOUNS = [
  'invoice',
  'timetable',
  'garden bed',
  'slide deck',
  'bike parts',
  'reading list',
  'café menu',
  'report',
  'gift',
];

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

function generateTasks(length: number, getFields: (index: number) => Partial<SampleTask>): SampleTask[] {
  return Array.from({ length }, (_, index) => ({
    title: [VERBS[index % VERBS.length], NOUNS[index % NOUNS.length], index + 1].join(' '),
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
