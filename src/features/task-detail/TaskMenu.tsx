import { useState, type ReactElement } from 'react';
import type { OutlineNode } from '../../domain/outline/outline';
import { cancelTask } from '../../services/tasks/closeTasks';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { IconButton } from '../../ui/primitives/IconButton';
import { useServiceAction, useUndoToast } from '../session';
import { useDeleteTask } from '../tasks';

interface TaskMenuProps {
  node: OutlineNode;
  onDeleted: () => void;
}

export function TaskMenu({ node, onDeleted }: TaskMenuProps): ReactElement {
  const { task } = node;
  const [isOpen, setIsOpen] = useState(false);
  const { runAction } = useServiceAction();
  const showUndoToast = useUndoToast();
  const deleteTask = useDeleteTask();

  const cancelAction: SheetAction = {
    label: 'Cancel task',
    icon: 'slash',
    subtitle: describeCancellation(node),
    onPress: () =>
      runAction(async (context) => {
        await cancelTask(context, task.id);
        showUndoToast('Task cancelled');
      }),
  };
  const deleteAction: SheetAction = {
    label: 'Delete task',
    icon: 'trash-2',
    tone: 'danger',
    onPress: () => deleteTask(task, onDeleted),
  };

  return (
    <>
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={task.title}
        actions={task.status === 'open' ? [cancelAction, deleteAction] : [deleteAction]}
      />
    </>
  );
}

function describeCancellation({ task, children }: OutlineNode): string {
  const sentences = [
    task.repeatRule !== null && 'It stops repeating.',
    children.length > 0 && 'Its open subtasks are cancelled too.',
    'You can reopen it later.',
  ];
  return sentences.filter(Boolean).join(' ');
}
