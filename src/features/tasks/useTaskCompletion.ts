import { useState } from 'react';
import type { Task } from '../../domain/tasks/Task';
import { formatCount } from '../../domain/text/formatCount';
import type { ServiceContext } from '../../services/ServiceContext';
import { markTaskDone } from '../../services/tasks/closeTasks';
import { countDescendants } from '../../services/tasks/countDescendants';
import { reopenTask } from '../../services/tasks/reopenTask';
import { useDialog } from '../../ui/overlays/useDialog';
import { useServiceAction, useUndoToast } from '../session';

const CASCADE_ACTIONS = [
  { label: 'Complete all', value: 'all', variant: 'primary' },
  { label: 'Only this task', value: 'single' },
  { label: 'Cancel', value: null, variant: 'text' },
] as const;

interface TaskCompletion {
  /** Changes at the tap, before the write has finished. */
  isDone: boolean;
  toggleDone: () => void;
}

/** Ticks and unticks `task`, asking first about its open descendants. */
export function useTaskCompletion(task: Task, onCompleted?: () => void): TaskCompletion {
  const { runAction } = useServiceAction();
  const { showDialog } = useDialog();
  const showUndoToast = useUndoToast();
  // The optimistic state ends when a query replaces the object that was toggled.
  const [toggledTask, setToggledTask] = useState<Task | null>(null);
  const isToggled = toggledTask === task;
  const isDone = (task.status === 'done') !== isToggled;

  async function completeTask(context: ServiceContext): Promise<void> {
    const { openCount } = await countDescendants(context, task.id);
    const choice =
      openCount === 0
        ? 'single'
        : await showDialog({
            title: 'Complete its subtasks too?',
            message: `“${task.title}” has ${formatCount(openCount, 'open subtask')}.`,
            actions: CASCADE_ACTIONS,
          });
    if (choice === null) {
      setToggledTask(null);
      return;
    }
    await markTaskDone(context, task.id, { includesOpenDescendants: choice === 'all' });
    onCompleted?.();
    showUndoToast(choice === 'all' ? `${formatCount(openCount + 1, 'task')} completed` : 'Task completed');
  }

  function toggleDone(): void {
    runAction(
      (context) => {
        setToggledTask(isToggled ? null : task);
        context.haptics.playEffect(isDone ? 'selection' : 'impact');
        return isDone ? reopenTask(context, task.id) : completeTask(context);
      },
      { onFailure: () => setToggledTask(null) },
    );
  }

  return { isDone, toggleDone };
}
