import { OUTLINE_MOVES, type OutlineMove } from '../../domain/outline/getOutlineMoves';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { useCarryTask } from '../tasks';
import type { TaskItem } from './buildOutlineItems';
import type { SetExpansion } from './useCollapsedIds';
import { useMoveTask } from './useMoveTask';

const MOVE_APPEARANCES: Record<OutlineMove, Pick<SheetAction, 'label' | 'icon'>> = {
  up: { label: 'Move up', icon: 'arrow-up' },
  down: { label: 'Move down', icon: 'arrow-down' },
  indent: { label: 'Indent', icon: 'arrow-right' },
  outdent: { label: 'Outdent', icon: 'arrow-left' },
};

/** Returns the moves and the carry action that a row offers both in its menu and to a screen reader. */
export function useRowActions({ row, isReorderable }: TaskItem, setExpansion: SetExpansion): SheetAction[] {
  const moveTask = useMoveTask(setExpansion);
  const carryAction = useCarryTask(row.task);

  function createMoveAction(move: OutlineMove): SheetAction {
    const destination = row.moves[move];
    return {
      ...MOVE_APPEARANCES[move],
      isDisabled: destination === null,
      onPress: () => {
        if (destination) moveTask(row.task.id, destination);
      },
    };
  }

  const moveActions = isReorderable ? OUTLINE_MOVES.map(createMoveAction) : [];
  return carryAction ? [...moveActions, { ...carryAction, icon: 'corner-up-right' }] : moveActions;
}
