import { useState, type ReactElement } from 'react';
import type { Task } from '../../domain/tasks/Task';
import { formatRepeatRule } from '../../domain/tasks/taskLabels';
import { skipOccurrence } from '../../services/tasks/closeTasks';
import { Button } from '../../ui/primitives/Button';
import { ListRow } from '../../ui/primitives/ListRow';
import { RepeatPicker } from '../pickers';
import { useServiceAction, useUndoToast } from '../session';
import type { TaskEditor } from './useTaskEditor';

interface RepeatRowProps extends TaskEditor {
  ancestors: readonly Task[];
}

export function RepeatRow({ task, saveEdits, ancestors }: RepeatRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();
  const repeatingAncestor = ancestors.find((ancestor) => ancestor.repeatRule !== null);
  const canSkip = task.repeatRule !== null && task.status === 'open';

  function skipTask(): void {
    runAction(async (context) => {
      await skipOccurrence(context, task.id);
      showUndoToast('Skipped this time');
    });
  }

  if (repeatingAncestor) {
    return (
      <ListRow
        label="Repeat"
        icon="repeat"
        emphasis="value"
        value={`With “${repeatingAncestor.title}”`}
        valueTone="secondary"
      />
    );
  }
  return (
    <>
      <ListRow
        label="Repeat"
        icon="repeat"
        emphasis="value"
        value={task.repeatRule ? formatRepeatRule(task.repeatRule) : 'Never'}
        hasChevron={false}
        onPress={() => setIsPickerOpen(true)}
        trailing={
          canSkip && (
            <Button
              label="Skip"
              aria-label="Skip this time"
              variant="secondary"
              size="small"
              onPress={skipTask}
            />
          )
        }
      />
      <RepeatPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={task.repeatRule}
        schedule={task}
        onChange={(repeatRule) => saveEdits({ repeatRule })}
      />
    </>
  );
}
