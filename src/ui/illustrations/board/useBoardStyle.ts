import type { Board } from '../../../domain/boards/Board';
import { useTheme } from '../../theme/useTheme';
import { type BoardStyle, getBoardStyle } from './palettes/getBoardStyle';

/** Returns the colours of `board` in the current scheme, including those for a header that floats over it. */
export function useBoardStyle(board: Board, themeId?: string, isFrozen?: boolean): BoardStyle {
  const { scheme } = useTheme();
  return getBoardStyle(board.landscape, { scheme, themeId, isFrozen });
}
