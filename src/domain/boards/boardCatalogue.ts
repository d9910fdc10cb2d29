import * as v from 'valibot';
import { type Board, boardSchema } from './Board';
import boardsJson from './boards.json';

/** Every board in play order. The type guarantees that `BOARDS[0]` exists. */
export const BOARDS: readonly [Board, ...Board[]] = v.parse(
  v.tupleWithRest([boardSchema], boardSchema),
  boardsJson,
);

export function getBoard(boardId: string): Board {
  const board = BOARDS.find(({ id }) => id === boardId);
  if (!board) {
    throw new RangeError(`boardId must identify a bundled board, received "${boardId}"`);
  }
  return board;
}
