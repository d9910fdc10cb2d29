import { useRef, useState } from 'react';
import { createNextDraft, hasDraftText } from '../../domain/quick-add/draftChanges';
import type { DraftTask } from '../../domain/quick-add/resolveDraft';
import type { Task } from '../../domain/tasks/Task';
import { getTitleError } from '../../domain/tasks/taskValidation';
import { useServiceContext } from '../session';
import type { DraftState } from './useQuickAddDraft';
import { useTaskSaves } from './useTaskSaves';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface FailedSave {
  id: string;
  input: DraftTask;
}

export interface QuickAddSubmission {
  submitDraft: () => void;
  titleError: string | null;
  addedTask: Task | null;
  /** The failed saves that could not return to the field, because it already held the next title. */
  failedSaves: readonly FailedSave[];
  resolveFailedSave: (failedSaveId: string, addedTask: Task) => void;
  isSaving: boolean;
  waitForSaves: () => Promise<boolean>;
}

export function useQuickAddSubmission(draft: DraftState): QuickAddSubmission {
  const { store, hasText, getCurrentTask } = draft;
  const { clock, haptics, createUuid } = useServiceContext();
  const { saveTask, isSaving, waitForSaves } = useTaskSaves();
  const [wasRejected, setWasRejected] = useState(false);
  const [addedTask, setAddedTask] = useState<Task | null>(null);
  const [failedSaves, setFailedSaves] = useState<readonly FailedSave[]>([]);
  const lastSubmitMsRef = useRef(0);

  // The field empties before the write, so keystrokes that follow at once start the next title.
  async function saveDraft(input: DraftTask): Promise<void> {
    const submittedDraft = store.getState();
    store.setState(createNextDraft);
    const task = await saveTask(input);
    setAddedTask(task);
    if (task !== null) return;

    if (hasDraftText(store.getState())) {
      const failedSave = { id: createUuid(), input };
      setFailedSaves((saves) => [...saves, failedSave]);
    } else {
      store.setState(submittedDraft);
    }
  }

  function submitDraft(): void {
    const input = getCurrentTask();
    const nowMs = clock.getNow().getTime();
    const isSecondTap = input.title === '' && nowMs - lastSubmitMsRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (isSecondTap) return;

    const isValid = getTitleError(input.title) === null;
    setWasRejected(!isValid);
    haptics.playEffect(isValid ? 'selection' : 'warning');
    if (!isValid) return;

    lastSubmitMsRef.current = nowMs;
    void saveDraft(input);
  }

  function resolveFailedSave(failedSaveId: string, task: Task): void {
    setFailedSaves((saves) => saves.filter(({ id }) => id !== failedSaveId));
    setAddedTask(task);
  }

  const titleError = hasText || wasRejected ? getTitleError(draft.task.title) : null;
  return { submitDraft, titleError, addedTask, failedSaves, resolveFailedSave, isSaving, waitForSaves };
}
