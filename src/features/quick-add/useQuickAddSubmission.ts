import { useRef, useState } from 'react';
import { createNextDraft, restoreDraft } from '../../domain/quick-add/draftChanges';
import type { Task } from '../../domain/tasks/Task';
import { getTitleError } from '../../domain/tasks/taskValidation';
import { addTask } from '../../services/tasks/addTask';
import { useServiceAction, useServiceContext } from '../session';
import type { DraftState } from './useQuickAddDraft';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface QuickAddSubmission {
  submitDraft: () => void;
  titleError: string | null;
  addedTask: Task | null;
}

export function useQuickAddSubmission(draft: DraftState): QuickAddSubmission {
  const { store, task, hasText, getCurrentTask } = draft;
  const { clock, haptics } = useServiceContext();
  const { runAction } = useServiceAction();
  const [wasRejected, setWasRejected] = useState(false);
  const [addedTask, setAddedTask] = useState<Task | null>(null);
  const lastSubmitMsRef = useRef(0);

  function submitDraft(): void {
    const input = getCurrentTask();
    const nowMs = clock.getNow().getTime();
    const isSecondTap = input.title === '' && nowMs - lastSubmitMsRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (isSecondTap) return;

    const isValid = getTitleError(input.title) === null;
    setWasRejected(!isValid);
    haptics.playEffect(isValid ? 'selection' : 'warning');
    if (!isValid) return;

    // The field empties before the write, so keystrokes that follow at once start the next title.
    const submittedDraft = store.getState();
    store.setState(createNextDraft);
    lastSubmitMsRef.current = nowMs;
    runAction(async (context) => setAddedTask(await addTask(context, input)), {
      allowsOverlap: true,
      onFailure: () => {
        setAddedTask(null);
        store.setState((nextDraft) => restoreDraft(submittedDraft, nextDraft));
      },
    });
  }

  return { submitDraft, titleError: hasText || wasRejected ? getTitleError(task.title) : null, addedTask };
}
