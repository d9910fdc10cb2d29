import { type ReactElement, useState } from 'react';
import type { Task } from '../../domain/tasks/Task';
import { AreaPicker } from '../pickers';
import type { TaskItem } from './buildOutlineItems';
import { TaskActionSheet } from './TaskActionSheet';
import type { SetExpansion } from './useCollapsedIds';
import { useMoveTask } from './useMoveTask';

interface TaskMenuProps {
  /** Null while the menu is closed. */
  item: TaskItem | null;
  setExpansion: SetExpansion;
  onClose: () => void;
}

/** A row's actions, and the area picker that one of them opens. */
export function TaskMenu({ item, setExpansion, onClose }: TaskMenuProps): ReactElement {
  const [taskToMove, setTaskToMove] = useState<Task | null>(null);
  const moveTask = useMoveTask(setExpansion);

  function moveToArea(task: Task, areaId: string): void {
    if (areaId !== task.areaId) moveTask(task.id, { areaId, parentId: null, position: 'last' });
  }

  return (
    <>
      {item && (
        <TaskActionSheet
          item={item}
          setExpansion={setExpansion}
          onMoveToArea={() => setTaskToMove(item.row.task)}
          onClose={onClose}
        />
      )}
      {taskToMove && (
        <AreaPicker
          isOpen
          title="Move to"
          value={taskToMove.areaId}
          onChange={(areaId) => moveToArea(taskToMove, areaId)}
          onClose={() => setTaskToMove(null)}
        />
      )}
    </>
  );
}
