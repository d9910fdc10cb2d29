import type { Area } from '../../domain/areas/Area';
import type { TaskListItem } from '../../domain/tasks/Task';

/** One row of a card in a virtualized list. */
export interface TaskRowItem {
  type: 'task';
  key: string;
  task: TaskListItem;
  area: Area;
  isFirst: boolean;
  isLast: boolean;
}

/** Returns the rows of one card that holds `tasks`. */
export function buildTaskRowItems(tasks: readonly TaskListItem[], areas: readonly Area[]): TaskRowItem[] {
  return tasks.flatMap((task, index): TaskRowItem[] => {
    const area = areas.find(({ id }) => id === task.areaId);
    const isLast = index === tasks.length - 1;
    return area ? [{ type: 'task', key: task.id, task, area, isFirst: index === 0, isLast }] : [];
  });
}
