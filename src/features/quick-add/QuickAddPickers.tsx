import type { ReactElement } from 'react';
import { chooseValue } from '../../domain/quick-add/draftChanges';
import type { QuickAddChoices } from '../../domain/quick-add/QuickAddDraft';
import type { QuickAddField } from '../../domain/quick-add/QuickAddResult';
import type { Task } from '../../domain/tasks/Task';
import {
  AreaPicker,
  DatePicker,
  ParentPicker,
  PriorityPicker,
  ReminderPicker,
  RepeatPicker,
  TimePicker,
} from '../pickers';
import type { DraftState } from './useQuickAddDraft';

export type PickerName = QuickAddField | 'parent';

interface QuickAddPickersProps {
  draft: DraftState;
  openPicker: PickerName;
  onClose: () => void;
}

export function QuickAddPickers({ draft, openPicker, onClose }: QuickAddPickersProps): ReactElement {
  const { store, task, matches } = draft;
  const sheetProps = { isOpen: true, onClose };

  function setChoice<Field extends QuickAddField>(field: Field, value: QuickAddChoices[Field] | null): void {
    store.setState((current) => chooseValue(current, matches, field, value));
  }

  function setArea(areaId: string): void {
    store.setState({ parentId: areaId === task.areaId ? task.parentId : null });
    setChoice('area', areaId);
  }

  function setParent(parent: Task | null): void {
    store.setState({ parentId: parent?.id ?? null });
    if (parent) setChoice('area', parent.areaId);
  }

  switch (openPicker) {
    case 'date':
      return <DatePicker {...sheetProps} value={task.dueDate} onChange={(date) => setChoice('date', date)} />;
    case 'time':
      return <TimePicker {...sheetProps} value={task.dueTime} onChange={(time) => setChoice('time', time)} />;
    case 'priority':
      return (
        <PriorityPicker
          {...sheetProps}
          value={task.priority}
          onChange={(priority) => setChoice('priority', priority === 'none' ? null : priority)}
        />
      );
    case 'reminder':
      return (
        <ReminderPicker
          {...sheetProps}
          value={task.reminderOffsetMin}
          schedule={task}
          onChange={(offsetMin) => setChoice('reminder', offsetMin)}
        />
      );
    case 'repeat':
      return (
        <RepeatPicker
          {...sheetProps}
          value={task.repeatRule}
          schedule={task}
          onChange={(rule) => setChoice('repeat', rule)}
        />
      );
    case 'area':
      return <AreaPicker {...sheetProps} value={task.areaId} onChange={setArea} />;
    case 'parent':
      return <ParentPicker {...sheetProps} value={task.parentId} areaId={task.areaId} onChange={setParent} />;
  }
}
