import type { Board } from '../../domain/boards/Board';

/** Users see each node as a "step", counted from the start node. */
export function formatStep(board: Board, nodeIndex: number): string {
  const lastNodeIndex = board.nodeCount - 1;
  return nodeIndex === 0 ? `${lastNodeIndex} steps to go` : `Step ${nodeIndex} of ${lastNodeIndex}`;
}
