import type { Area } from '../../src/domain/areas/Area';
import { createArea } from '../../src/domain/areas/areaChanges';
import { toLocalInstant } from '../../src/domain/dates/clockTime';
import { addDaysToIsoDate, type IsoDate, listDates } from '../../src/domain/dates/isoDate';
import { getPlannerDate } from '../../src/domain/dates/plannerDate';
import { type MomentumDay, PLANNING_POINTS, PRIORITY_POINTS } from '../../src/domain/momentum/momentum';
import { createInsertChange } from '../../src/domain/RowChange';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/Settings';
import { createTask } from '../../src/domain/tasks/createTask';
import { getStatusFields } from '../../src/domain/tasks/getStatusFields';
import { OPEN_STATUS_FIELDS, type Task } from '../../src/domain/tasks/Task';
import { createQueuedDatabase } from '../../src/platform/createQueuedDatabase';
import type { Dependencies } from '../../src/platform/Dependencies';
import { saveAreaChanges } from '../../src/repositories/areaRepository';
import { deleteAllRows } from '../../src/repositories/deleteAllRows';
import { prepareDatabase } from '../../src/repositories/migrations/prepareDatabase';
import { saveMomentumDays } from '../../src/repositories/momentumRepository';
import { saveTaskChanges } from '../../src/repositories/tasks/taskRepository';
import type { SiblingGroup } from '../../src/repositories/tasks/taskTreeRepository';
import { updateRewards } from '../../src/services/rewards/updateRewards';
import { SORT_INDEX_STEP } from '../../src/services/tasks/taskPlacement';
import type { WriteScope } from '../../src/services/write/WriteScope';
import { addOverdueTasks, generateLargePlan, generateSamplePlan } from './generatePlan';
import type { SampleArea, SampleTask } from './samplePlan';

type SampleDependencies = Pick<Dependencies, 'clock' | 'createUuid' | 'openSqlConnection'>;

export interface SampleDataRequest {
  /** The number of generated tasks to load instead of the sample plan. */
  taskCount?: number;
  /** The number of overdue tasks to add to the first area. */
  overdueCount?: number;
}

/** Replaces the database rows with the requested sample data. */
export async function loadSampleData(
  { clock, createUuid, openSqlConnection }: SampleDependencies,
  { taskCount, overdueCount = 0 }: SampleDataRequest,
): Promise<void> {
  const plan = taskCount === undefined ? generateSamplePlan() : generateLargePlan(taskCount);
  const now = clock.getNow();
  const time = {
    now,
    today: getPlannerDate(now, DEFAULT_SETTINGS),
    dayStartHour: DEFAULT_SETTINGS.dayStartHour,
  };

  const database = createQueuedDatabase(await openSqlConnection());
  await prepareDatabase(database);
  await database.runTransaction(async (executor) => {
    await deleteAllRows(executor);
    await insertPlan({ ...time, executor, createUuid, isPro: false }, addOverdueTasks(plan, overdueCount));
  });
  await database.close();
}

async function insertPlan(scope: WriteScope, plan: SampleArea[]): Promise<void> {
  const areas: Area[] = [];
  const tasks = plan.flatMap(({ tasks: samples, ...fields }) => {
    const area = createArea(areas, { ...fields, id: scope.createUuid(), isDefault: false });
    areas.push(area);
    return createTasks(scope, { areaId: area.id, parentId: null }, samples);
  });
  const completions = tasks.map((task) => ({ before: { ...task, ...OPEN_STATUS_FIELDS }, after: task }));
  const [startDate = scope.today] = tasks.flatMap((task) => task.completedDate ?? []).sort();

  await saveAreaChanges(scope.executor, areas.map(createInsertChange));
  await saveTaskChanges(scope.executor, tasks.map(createInsertChange));
  await updateRewards(scope, completions);
  await saveMomentumDays(
    scope.executor,
    listDates({ startDate, endDate: scope.today }).map(generateMomentumDay),
  );
}

function createTasks(scope: WriteScope, group: SiblingGroup, samples: SampleTask[]): Task[] {
  return samples.flatMap(({ dayOffset, isDone, carryCount = 0, children = [], ...fields }, index) => {
    const dueDate = dayOffset === undefined ? null : addDaysToIsoDate(scope.today, dayOffset);
    const creationDate = dueDate !== null && dueDate < scope.today ? dueDate : scope.today;
    const time = { ...scope, now: toLocalInstant(creationDate, '08:00'), today: creationDate };
    const identity = { ...group, id: scope.createUuid(), sortIndex: index * SORT_INDEX_STEP };
    const task: Task = {
      ...createTask({ ...identity, source: 'manual' }, { ...fields, dueDate }, time),
      ...getStatusFields(isDone ? 'done' : 'open', time),
      carryCount,
      originalDueDate: dueDate && addDaysToIsoDate(dueDate, -carryCount),
    };
    return [task, ...createTasks(scope, { ...group, parentId: task.id }, children)];
  });
}

/** Returns an arbitrary but repeatable score, so that the history has variety. */
function generateMomentumDay(date: IsoDate, index: number): MomentumDay {
  const planningPts = index % 9 === 4 ? 0 : PLANNING_POINTS;
  const priorityPts = index % 3 === 1 ? 0 : PRIORITY_POINTS;
  const completionPts = ((index * 7) % 13) * 5;
  return { date, planningPts, priorityPts, completionPts, total: planningPts + priorityPts + completionPts };
}
