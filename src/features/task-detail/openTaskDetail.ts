import type { RootNavigation } from '../../navigation/routes';

/** Returns to the screen of `taskId`, or pushes one. `navigation` must belong to a screen of the root stack. */
export function openTaskDetail(navigation: RootNavigation, taskId: string): void {
  const { routes, index: topIndex } = navigation.getState();
  const taskIndex = routes.findIndex(
    ({ params }) => params && 'taskId' in params && params.taskId === taskId,
  );
  if (taskIndex === -1) navigation.push('TaskDetail', { taskId });
  else if (taskIndex < topIndex) navigation.pop(topIndex - taskIndex);
}
