import type { Task } from '../../domain/tasks/Task';
import { formatCount } from '../../domain/text/formatCount';
import { countDescendants } from '../../services/tasks/countDescendants';
import { deleteTask } from '../../services/tasks/deleteTask';
import { useDialog } from '../../ui/overlays/useDialog';
import { useServiceAction, useUndoToast } from '../session';

/** Returns a function that deletes a task with Undo, after a confirmation when it has descendants. */
export function useDeleteTask(): (task: Task, onDeleted?: () => void) => void {
  const { runAction } = useServiceAction();
  const { showConfirmation } = useDialog();
  const showUndoToast = useUndoToast();

  return (task, onDeleted) =>
    runAction(async (context) => {
      const { totalCount } = await countDescendants(context, task.id);
      const taskCountLabel = formatCount(totalCount + 1, 'task');
      const isConfirmed =
        totalCount === 0 ||
        (await showConfirmation({
          title: 'Delete its subtasks too?',
          message: `“${task.title}” will be deleted with its ${formatCount(totalCount, 'subtask')}.`,
          confirmLabel: `Delete ${taskCountLabel}`,
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      await deleteTask(context, task.id);
      showUndoToast(totalCount === 0 ? 'Task deleted' : `${taskCountLabel} deleted`);
      onDeleted?.();
    });
}
