import type { TaskDestination } from '../../domain/outline/TaskDestination';
import { moveTask } from '../../services/tasks/moveTask';
import { useServiceAction, useUndoToast } from '../session';
import type { SetExpansion } from './useCollapsedIds';

/** `onSettled` runs after a refused or failed move too. */
type MoveTask = (taskId: string, destination: TaskDestination, onSettled?: () => void) => void;

/** Returns a function that moves a task with Undo, and expands its new parent so that it stays visible. */
export function useMoveTask(setExpansion: SetExpansion): MoveTask {
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();

  return (taskId, destination, onSettled) =>
    runAction(
      async (context) => {
        await moveTask(context, taskId, destination);
        if (destination.parentId !== null) setExpansion({ taskId: destination.parentId, isExpanded: true });
        showUndoToast('Task moved');
        onSettled?.();
      },
      { onFailure: onSettled },
    );
}
