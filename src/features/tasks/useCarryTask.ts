import { formatRelativeDate } from '../../domain/dates/dateLabels';
import { getCarryDate } from '../../domain/tasks/carry';
import type { Task } from '../../domain/tasks/Task';
import { carryTask } from '../../services/tasks/carryTasks';
import { useServiceAction, useSession, useUndoToast } from '../session';
import type { TaskRowAction } from './TaskRow';

/** Returns the action labelled with its destination, or null when `task` cannot be carried. */
export function useCarryTask(task: Task): TaskRowAction | null {
  const today = useSession((state) => state.today);
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();
  if (task.status !== 'open' || task.dueDate === null) return null;

  const dateLabel = formatRelativeDate(getCarryDate(task.dueDate, today), today);
  const destination = task.dueDate <= today ? dateLabel.toLowerCase() : dateLabel;
  return {
    label: `Carry to ${destination}`,
    onPress: () =>
      runAction(async (context) => {
        await carryTask(context, task.id);
        context.haptics.playEffect('selection');
        showUndoToast(`Carried to ${destination}`);
      }),
  };
}
