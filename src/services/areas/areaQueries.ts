import type { Area } from '../../domain/areas/Area';
import { addDaysToIsoDate, type IsoDate } from '../../domain/dates/isoDate';
import { buildOutline, getWeightedProgress } from '../../domain/outline/outline';
import type { Task } from '../../domain/tasks/Task';
import type { SqlExecutor } from '../../platform/Database';
import { selectAreas } from '../../repositories/areaRepository';
import { countOpenTasks, selectProgressTrees } from '../../repositories/tasks/outlineRepository';
import { selectNextTasks } from '../../repositories/tasks/taskListRepository';
import { getPlannerTime } from '../getPlannerTime';
import type { ServiceContext } from '../ServiceContext';

/** A completed root task counts towards its area's progress for this many days, today included. */
const PROGRESS_WINDOW_DAYS = 30;
const NEXT_TASK_COUNT = 2;

export interface AreaSummary {
  area: Area;
  openTaskCount: number;
  /** From 0 to 1. */
  progress: number;
  nextTasks: Task[];
}

/** Returns active and archived areas in display order. */
export function listAreas({ database }: ServiceContext): Promise<Area[]> {
  return database.runQuery(selectAreas);
}

/** Returns a summary of each active and archived area, in display order. */
export function listAreaSummaries(context: ServiceContext): Promise<AreaSummary[]> {
  const { today } = getPlannerTime(context);
  return context.database.runQuery(async (executor) => {
    const areas = await selectAreas(executor);
    return Promise.all(areas.map((area) => summarizeArea(executor, area, today)));
  });
}

/** Resolves with null when `areaId` does not exist. */
export function getAreaSummary(context: ServiceContext, areaId: string): Promise<AreaSummary | null> {
  const { today } = getPlannerTime(context);
  return context.database.runQuery(async (executor) => {
    const area = (await selectAreas(executor)).find(({ id }) => id === areaId);
    return area ? summarizeArea(executor, area, today) : null;
  });
}

async function summarizeArea(executor: SqlExecutor, area: Area, today: IsoDate): Promise<AreaSummary> {
  const windowStartDate = addDaysToIsoDate(today, 1 - PROGRESS_WINDOW_DAYS);
  const roots = buildOutline(await selectProgressTrees(executor, area.id, windowStartDate));
  return {
    area,
    openTaskCount: await countOpenTasks(executor, area.id),
    progress: getWeightedProgress(roots) ?? 0,
    nextTasks: await selectNextTasks(executor, area.id, NEXT_TASK_COUNT),
  };
}
