import type { ReactElement } from 'react';
import type { Task } from '../../domain/tasks/Task';
import { Checkbox } from '../../ui/primitives/Checkbox';
import { useTaskCompletion } from './useTaskCompletion';

interface TaskCheckboxProps {
  task: Task;
  colour: string;
  onCompleted: () => void;
}

/** Holds the optimistic state, so that the first frame of a tick renders nothing else of the row. */
export function TaskCheckbox({ task, colour, onCompleted }: TaskCheckboxProps): ReactElement {
  const { isDone, toggleDone } = useTaskCompletion(task, onCompleted);
  return <Checkbox label={task.title} isChecked={isDone} onChange={toggleDone} colour={colour} />;
}
