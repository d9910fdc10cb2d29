import type { ReactElement } from 'react';
import { skipOccurrence } from '../../services/tasks/closeTasks';
import { Button } from '../../ui/primitives/Button';
import { useServiceAction, useUndoToast } from '../session';

export function SkipButton({ taskId }: { taskId: string }): ReactElement {
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();

  function skipTask(): void {
    runAction(async (context) => {
      await skipOccurrence(context, taskId);
      showUndoToast('Skipped this time');
    });
  }

  return <Button label="Skip" aria-label="Skip this time" variant="secondary" onPress={skipTask} />;
}
