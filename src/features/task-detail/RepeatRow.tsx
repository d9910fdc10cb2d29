import { useState, type ReactElement } from 'react';
import type { Task } from '../../domain/tasks/Task';
import { formatRepeatRule } from '../../domain/tasks/taskLabels';
import { ListRow } from '../../ui/primitives/ListRow';
import { RepeatPicker } from '../pickers';
import type { TaskEditor } from './useTaskEditor';

interface RepeatRowProps extends TaskEditor {
  repeatingAncestor: Task | undefined;
}

export function RepeatRow({ task, saveEdits, repeatingAncestor }: RepeatRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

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
