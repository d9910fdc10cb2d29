import type { IsoDate } from '../../domain/dates/isoDate';
import type { RootStackParams } from '../../navigation/routes';
import type { ImportSummary } from '../../services/scan/importChecklist';

/** Returns Today when it lists one of the imported tasks, otherwise the outline of their area. */
export function getImportDestination(
  { createdTasks, completedTasks }: ImportSummary,
  today: IsoDate,
): RootStackParams['Tabs'] {
  const tasks = createdTasks.length > 0 ? createdTasks : completedTasks;
  const [firstTask] = tasks;
  if (!firstTask || tasks.some(({ dueDate }) => dueDate !== null && dueDate <= today))
    return { screen: 'Today' };
  return {
    screen: 'AreasStack',
    params: { screen: 'AreaOutline', params: { areaId: firstTask.areaId }, initial: false, pop: true },
  };
}
