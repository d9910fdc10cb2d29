import type { Box } from '../layout/geometry';
import type { BoardLayout } from '../layout/getBoardLayout';
import type { BoardStyle } from '../palettes/getBoardStyle';

export interface LayerProps {
  layout: BoardLayout;
  boardStyle: BoardStyle;
  /** The part of the map to draw, in map units. */
  bounds: Box;
}
