import { useState } from 'react';
import type { DraftTask } from '../../domain/quick-add/resolveDraft';
import type { Task } from '../../domain/tasks/Task';
import { addTask } from '../../services/tasks/addTask';
import { useServiceAction } from '../session';

interface TaskSaves {
  /** Resolves with null after a failure, which it shows in a toast. */
  saveTask: (input: DraftTask) => Promise<Task | null>;
  isSaving: boolean;
  /** Resolves with true when every save that is pending now has succeeded. */
  waitForSaves: () => Promise<boolean>;
}

/** Adds tasks without waiting for the earlier ones. */
export function useTaskSaves(): TaskSaves {
  const { runAction } = useServiceAction();
  const [pendingSaves, setPendingSaves] = useState<readonly Promise<Task | null>[]>([]);

  async function saveTask(input: DraftTask): Promise<Task | null> {
    const save = new Promise<Task | null>((resolve) =>
      runAction((context) => addTask(context, input).then(resolve), {
        allowsOverlap: true,
        onFailure: () => resolve(null),
      }),
    );
    setPendingSaves((saves) => [...saves, save]);
    const task = await save;
    setPendingSaves((saves) => saves.filter((otherSave) => otherSave !== save));
    return task;
  }

  async function waitForSaves(): Promise<boolean> {
    const tasks = await Promise.all(pendingSaves);
    return !tasks.includes(null);
  }

  return { saveTask, isSaving: pendingSaves.length > 0, waitForSaves };
}
