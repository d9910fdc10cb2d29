import { useState } from 'react';
import { preselectReminder } from '../../domain/reminders/preselectReminder';
import { applyTaskEdits } from '../../domain/tasks/applyTaskEdits';
import type { Task, TaskFields } from '../../domain/tasks/Task';
import { getPlannerTime } from '../../services/getPlannerTime';
import { editTask } from '../../services/tasks/editTask';
import { useDefaultReminderOffset } from '../pickers';
import { useServiceAction, useUndoToast } from '../session';

export interface TaskEditor {
  /** Shows an edit at once, before its write has finished. */
  task: Task;
  saveEdits: (edits: Partial<TaskFields>) => void;
}

export function useTaskEditor(storedTask: Task): TaskEditor {
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();
  const defaultReminderOffsetMin = useDefaultReminderOffset();
  // The optimistic state ends when a query replaces the object that was edited.
  const [pendingEdit, setPendingEdit] = useState<{ before: Task; after: Task } | null>(null);
  const task = pendingEdit?.before === storedTask ? pendingEdit.after : storedTask;

  function saveEdits(requestedEdits: Partial<TaskFields>): void {
    const edits = preselectReminder(task, requestedEdits, defaultReminderOffsetMin);
    runAction(
      async (context) => {
        setPendingEdit({ before: storedTask, after: applyTaskEdits(task, edits, getPlannerTime(context)) });
        await editTask(context, task.id, edits);
        // The time, the reminder and the repeat rule are removed with the date.
        if (edits.dueDate === null && task.dueDate !== null) showUndoToast('Date removed');
      },
      { allowsOverlap: true, onFailure: () => setPendingEdit(null) },
    );
  }

  return { task, saveEdits };
}
