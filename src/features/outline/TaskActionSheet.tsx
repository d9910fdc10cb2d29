import type { ReactElement } from 'react';
import { canHaveChildren } from '../../domain/outline/canHaveChildren';
import { OUTLINE_DEPTH_MESSAGE } from '../../domain/outline/outline';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { useQuickAdd } from '../quick-add';
import { useDeleteTask } from '../tasks';
import type { TaskItem } from './buildOutlineItems';
import type { SetExpansion } from './useCollapsedIds';
import { useRowActions } from './useRowActions';

interface TaskActionSheetProps {
  item: TaskItem;
  setExpansion: SetExpansion;
  onMoveToArea: () => void;
  onClose: () => void;
}

export function TaskActionSheet({
  item,
  setExpansion,
  onMoveToArea,
  onClose,
}: TaskActionSheetProps): ReactElement {
  const { task, depth } = item.row;
  const { openQuickAdd } = useQuickAdd();
  const rowActions = useRowActions(item, setExpansion);
  const deleteTask = useDeleteTask();
  const isAtLastLevel = !canHaveChildren(depth);

  function addSubtask(): void {
    setExpansion({ taskId: task.id, isExpanded: true });
    openQuickAdd({ areaId: task.areaId, parentId: task.id });
  }

  return (
    <ActionSheet
      isOpen
      title={task.title}
      onClose={onClose}
      actions={[
        {
          label: 'Add a subtask',
          icon: 'plus',
          subtitle: isAtLastLevel ? OUTLINE_DEPTH_MESSAGE : undefined,
          isDisabled: isAtLastLevel,
          onPress: addSubtask,
        },
        ...rowActions,
        { label: 'Move to another area', icon: 'folder', onPress: onMoveToArea },
        { label: 'Delete', icon: 'trash-2', tone: 'danger', onPress: () => deleteTask(task) },
      ]}
    />
  );
}
