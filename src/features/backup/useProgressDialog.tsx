import { createStore } from 'zustand';
import type { ProgressListener } from '../../domain/backup/progressReporting';
import { useDialog } from '../../ui/overlays/useDialog';
import { ProgressIndicator } from './ProgressIndicator';

type RunWithProgress = <Result>(
  title: string,
  operation: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that blocks the screen with a progress dialog until `operation` settles. */
export function useProgressDialog(): RunWithProgress {
  const { showBlockingDialog } = useDialog();

  return async function runWithProgress(title, operation) {
    const percentStore = createStore(() => 0);
    const closeDialog = showBlockingDialog({
      title,
      message: 'Keep Inktrail open.',
      content: <ProgressIndicator label={title} percentStore={percentStore} />,
    });
    await yieldToRenderer();
    return operation(async (fraction) => {
      const percent = Math.floor(fraction * 100);
      if (percent === percentStore.getState()) return;
      percentStore.setState(percent);
      await yieldToRenderer();
    }).finally(closeDialog);
  };
}

/** A timer ends the current task, which a resolved promise would not. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
