import type { ReactElement } from 'react';
import type { DraftTask } from '../../domain/quick-add/resolveDraft';
import type { Task } from '../../domain/tasks/Task';
import { addTask } from '../../services/tasks/addTask';
import { Banner } from '../../ui/primitives/Banner';
import { useServiceAction } from '../session';

interface FailedSaveBannerProps {
  input: DraftTask;
  onAdded: (task: Task) => void;
}

export function FailedSaveBanner({ input, onAdded }: FailedSaveBannerProps): ReactElement {
  const { runAction } = useServiceAction();

  function retrySave(): void {
    runAction(async (context) => onAdded(await addTask(context, input)));
  }

  return (
    <Banner
      tone="danger"
      message={`“${input.title}” was not added`}
      action={{ label: 'Try again', onPress: retrySave }}
    />
  );
}
