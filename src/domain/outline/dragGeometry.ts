/** The horizontal distance between two levels, on screen and for the pointer. */
export const INDENT_WIDTH = 24;

const AUTO_SCROLL_ZONE_HEIGHT = 72;
/** In points per second. */
const MAX_AUTO_SCROLL_SPEED = 900;

export interface DropTarget {
  /** The dragged row's index after the drop. */
  index: number;
  depth: number;
}

export interface RowLayout {
  /** In the coordinates of the scroll content. */
  top: number;
  height: number;
}

/** Holds only numbers, so it is cheap to copy to the UI thread. */
export interface DragGeometry {
  source: DropTarget;
  /** The dragged row's top for each target index, in ascending order. */
  targetTops: number[];
  /** The depth of each row except the dragged one. */
  otherDepths: number[];
}

/** Returns the index of the row that contains `y`, or -1. */
export function findRowIndex(layouts: readonly RowLayout[], y: number): number {
  return layouts.findIndex(({ top, height }) => y >= top && y < top + height);
}

export function createDragGeometry(
  layouts: readonly (RowLayout & { depth: number })[],
  source: DropTarget,
): DragGeometry {
  const sourceHeight = layouts[source.index]?.height ?? 0;
  return {
    source,
    targetTops: layouts.map(({ top, height }, index) =>
      index <= source.index ? top : top + height - sourceHeight,
    ),
    otherDepths: layouts.filter((_, index) => index !== source.index).map(({ depth }) => depth),
  };
}

/**
 * Returns the target nearest to a dragged row at `top`. Its depth follows `translationX`, from the next
 * row's depth (the dragged row never gains children) to one more than the previous row's.
 */
export function getDropTarget(geometry: DragGeometry, top: number, translationX: number): DropTarget {
  'worklet';
  const { source, targetTops, otherDepths } = geometry;
  const index = targetTops.findIndex(
    (targetTop, targetIndex) => top <= (targetTop + (targetTops[targetIndex + 1] ?? Infinity)) / 2,
  );
  const minDepth = otherDepths[index] ?? 0;
  const maxDepth = (otherDepths[index - 1] ?? -1) + 1;
  const requestedDepth = source.depth + Math.trunc(translationX / INDENT_WIDTH);
  return { index, depth: Math.max(minDepth, Math.min(maxDepth, requestedDepth)) };
}

export function areTargetsEqual(first: DropTarget, second: DropTarget | null): boolean {
  'worklet';
  return first.index === second?.index && first.depth === second.depth;
}

/** Returns -1 or 1 when the row at `index` shifts up or down to free `targetIndex`, otherwise 0. */
export function getShiftDirection(index: number, sourceIndex: number, targetIndex: number): -1 | 0 | 1 {
  if (index > sourceIndex && index <= targetIndex) return -1;
  return index < sourceIndex && index >= targetIndex ? 1 : 0;
}

/**
 * Returns points per second, negative upwards. The speed grows as `pointerY` nears an edge of the visible
 * list, and only towards the edge that the pointer has moved to, so a row lifted at an edge stays still.
 */
export function getAutoScrollSpeed(pointerY: number, startY: number, visibleHeight: number): number {
  'worklet';
  const topOverlap = Math.min(AUTO_SCROLL_ZONE_HEIGHT, startY) - pointerY;
  const bottomOverlap = pointerY - Math.max(visibleHeight - AUTO_SCROLL_ZONE_HEIGHT, startY);
  const ratio = (Math.max(0, bottomOverlap) - Math.max(0, topOverlap)) / AUTO_SCROLL_ZONE_HEIGHT;
  return Math.sign(ratio) * Math.min(1, ratio ** 2) * MAX_AUTO_SCROLL_SPEED;
}
