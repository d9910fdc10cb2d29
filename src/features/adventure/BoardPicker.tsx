import type { ReactElement } from 'react';
import type { Board } from '../../domain/boards/Board';
import { BOARDS } from '../../domain/boards/boardCatalogue';
import type { Progress } from '../../domain/rewards/Progress';
import { activateBoard } from '../../services/rewards/boardWrites';
import { Sheet } from '../../ui/overlays/Sheet';
import { useRequirePro } from '../paywall';
import { useIsPro, useServiceAction } from '../session';
import { BoardOption } from './BoardOption';
import { describeBoardStatus } from './describeBoardStatus';

interface BoardPickerProps {
  progress: Progress;
  isOpen: boolean;
  onClose: () => void;
}

export function BoardPicker({ progress, isOpen, onClose }: BoardPickerProps): ReactElement {
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const { runAction } = useServiceAction();

  function selectBoard({ id, isPremium }: Board): void {
    const saveSelection = (): void => runAction((context) => activateBoard(context, id));
    onClose();
    if (isPremium) requirePro('board', saveSelection);
    else saveSelection();
  }

  return (
    <Sheet title="Choose a board" isOpen={isOpen} onClose={onClose} hasGutter={false}>
      {BOARDS.map((board) => (
        <BoardOption
          key={board.id}
          board={board}
          status={describeBoardStatus(board, progress, isPro)}
          isActive={board.id === progress.activeBoardId}
          onPress={() => selectBoard(board)}
        />
      ))}
    </Sheet>
  );
}
