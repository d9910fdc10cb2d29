import { type Box, clampValue, createSquare, doBoxesOverlap, type Point, type Size } from './geometry';
import { BOARD_AVATAR_SIZE, getNodePosition, type Projection } from './viewport';

export const CAPTION_MARGIN = 8;

/** A caption above the avatar extends at least this far past its pointer. */
const POINTER_INSET = 28;
const AVATAR_GAP = 4;
const NODE_RADIUS = 22;

interface CaptionLayout {
  box: Box;
  /** The point on the edge of `box` that faces the avatar. */
  pointer: Point;
}

/** Chooses the position above or beside the avatar that is on screen and covers the fewest upcoming nodes. */
export function getCaptionLayout(
  { nodePositions, scale, contentWidth }: Projection,
  nodeIndex: number,
  { width, height }: Size,
): CaptionLayout {
  const { x, y } = getNodePosition(nodePositions, nodeIndex);
  const avatarSize = BOARD_AVATAR_SIZE * scale;
  const maxLeft = contentWidth - CAPTION_MARGIN - width;
  const createBox = (left: number, top: number): Box => ({
    left,
    top,
    right: left + width,
    bottom: top + height,
  });

  function placeAbove(left: number): CaptionLayout {
    const pointer = { x, y: y - avatarSize - AVATAR_GAP };
    return { pointer, box: createBox(clampValue(left, CAPTION_MARGIN, maxLeft), pointer.y - height) };
  }

  function placeBeside(direction: -1 | 1): CaptionLayout {
    const pointer = { x: x + (direction * avatarSize) / 2, y: y - avatarSize / 2 };
    return { pointer, box: createBox(direction < 0 ? pointer.x - width : pointer.x, pointer.y - height / 2) };
  }

  function countCoveredNodes({ box }: CaptionLayout): number {
    return nodePositions
      .slice(nodeIndex + 1)
      .filter((node) => doBoxesOverlap(box, createSquare(node, NODE_RADIUS * scale))).length;
  }

  const sideLayouts = [placeBeside(1), placeBeside(-1)].filter(
    ({ box }) => box.left >= CAPTION_MARGIN && box.left <= maxLeft,
  );
  const topLayouts = [x - width / 2, x - POINTER_INSET, x + POINTER_INSET - width].map(placeAbove);
  return [...sideLayouts, ...topLayouts].reduce((best, layout) =>
    countCoveredNodes(layout) < countCoveredNodes(best) ? layout : best,
  );
}
