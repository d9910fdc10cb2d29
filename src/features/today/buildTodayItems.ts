import type { Area } from '../../domain/areas/Area';
import type { TaskListItem } from '../../domain/tasks/Task';
import { buildTaskRowItems, type TaskRowItem } from '../tasks';

export type TodayItem = TaskRowItem | { type: 'area'; key: string; area: Area; openTaskCount: number };

/** Returns a header followed by its task rows for each of `areas` that has any of `tasks`. */
export function buildTodayItems(areas: readonly Area[], tasks: readonly TaskListItem[]): TodayItem[] {
  return areas.flatMap((area): TodayItem[] => {
    const areaTasks = tasks.filter((task) => task.areaId === area.id);
    if (areaTasks.length === 0) return [];
    const openTaskCount = areaTasks.filter((task) => task.status === 'open').length;
    return [{ type: 'area', key: area.id, area, openTaskCount }, ...buildTaskRowItems(areaTasks, areas)];
  });
}
