import type { Board } from '../../domain/boards/Board';
import { formatCount } from '../../domain/text/formatCount';
import { formatStep } from './formatStep';

/** Returns what the map shows, for screen readers. */
export function describeMap(board: Board, nodeIndex: number): string {
  const checkpointIndex = Math.min(...board.checkpoints.filter((index) => index > nodeIndex));
  const distance = formatCount(checkpointIndex - nodeIndex, 'step');
  return `Map of ${board.name}. ${formatStep(board, nodeIndex)}. Next checkpoint in ${distance}.`;
}
