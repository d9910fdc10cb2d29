import type { ReactElement } from 'react';
import type { Board } from '../../../domain/boards/Board';
import type { Size } from './layout/geometry';
import { getBoardLayout } from './layout/getBoardLayout';
import { MIN_MAP_WIDTH } from './layout/viewport';
import { Scene } from './scene/Scene';
import { useBoardStyle } from './useBoardStyle';

/** The side, in map units, of the square around the landmark that is visible at every aspect ratio. */
const FOCUS_SIZE = 230;
const BOTTOM_Y = 88;

interface BoardThumbnailProps extends Size {
  board: Board;
  themeId?: string;
  /** Extra sky above the landmark, for a header that floats over the picture. */
  topInset?: number;
}

/** A decorative picture of a board's horizon and landmark. The parent rounds the corners. */
export function BoardThumbnail({
  board,
  themeId,
  width,
  height,
  topInset = 0,
}: BoardThumbnailProps): ReactElement {
  const boardStyle = useBoardStyle(board, themeId);
  const scale = Math.min(width, height - topInset) / FOCUS_SIZE;
  const mapWidth = width / scale;
  const bounds = {
    left: -mapWidth / 2,
    top: BOTTOM_Y - height / scale,
    right: mapWidth / 2,
    bottom: BOTTOM_Y,
  };
  const layout = getBoardLayout(board, Math.max(mapWidth, MIN_MAP_WIDTH), BOTTOM_Y);
  return <Scene layout={layout} boardStyle={boardStyle} bounds={bounds} width={width} height={height} />;
}
