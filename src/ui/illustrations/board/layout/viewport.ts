import { type Box, clampValue, interpolatePoint, listMultiples, type Point, type Size } from './geometry';

/** The map is at least this many units wide. Past `MAX_SCALE` it shows more scenery instead of growing. */
export const MIN_MAP_WIDTH = 390;
/** The `size` for the avatar passed to `BoardMap`, which scales it with the map. */
export const BOARD_AVATAR_SIZE = 78;

const MAX_SCALE = 1.4;
/** Map units between the top inset and the horizon: room for the tallest landmark. */
const SKY_HEIGHT = 120;
const START_NODE_MARGIN = 32;
const SEGMENT_HEIGHT = 640;
/** Where the avatar's node rests between the insets: 0 is the top and 1 is the bottom. */
const FOCUS_RATIO = 0.62;

export interface Viewport extends Size {
  topInset: number;
  bottomInset: number;
}

/** Maps map units to the points of the scroll content. */
export interface Projection {
  scale: number;
  /** The extent of the scroll content, in map units. */
  bounds: Box;
  contentWidth: number;
  contentHeight: number;
  nodePositions: Point[];
  /** The preferred and the lowest position of the avatar's node in the viewport. */
  focusY: number;
  maxFocusY: number;
  maxScrollOffset: number;
}

interface Segment {
  offset: number;
  height: number;
  bounds: Box;
}

export function getMapWidth(viewportWidth: number): number {
  return Math.max(MIN_MAP_WIDTH, viewportWidth / MAX_SCALE);
}

export function getProjection(
  nodes: Point[],
  { width, height, topInset, bottomInset }: Viewport,
): Projection {
  const mapWidth = getMapWidth(width);
  const scale = width / mapWidth;
  const bottom = getNodePosition(nodes, 0).y + START_NODE_MARGIN + bottomInset / scale;
  const contentHeight = Math.max(height, Math.round((bottom + SKY_HEIGHT) * scale + topInset));
  const top = bottom - contentHeight / scale;
  return {
    scale,
    bounds: { left: -mapWidth / 2, top, right: mapWidth / 2, bottom },
    contentWidth: width,
    contentHeight,
    nodePositions: nodes.map(({ x, y }) => ({ x: width / 2 + x * scale, y: (y - top) * scale })),
    focusY: topInset + (height - topInset - bottomInset) * FOCUS_RATIO,
    maxFocusY: height - bottomInset - START_NODE_MARGIN * scale,
    maxScrollOffset: contentHeight - height,
  };
}

/** Splits the content into strips. Each extends one point under the next, so pixel rounding leaves no gap. */
export function getSegments({ bounds, contentHeight, scale }: Projection): Segment[] {
  return listMultiples(SEGMENT_HEIGHT, 0, contentHeight - SEGMENT_HEIGHT).map((offset) => {
    const height = Math.min(SEGMENT_HEIGHT + 1, contentHeight - offset);
    const top = bounds.top + offset / scale;
    return { offset, height, bounds: { ...bounds, top, bottom: top + height / scale } };
  });
}

/** A fractional `nodeIndex` lies between two nodes. An index outside the board gives the nearest node. */
export function getNodePosition(nodes: Point[], nodeIndex: number): Point {
  'worklet';
  const index = clampValue(nodeIndex, 0, nodes.length - 1);
  const start = nodes[Math.floor(index)];
  const end = nodes[Math.ceil(index)];
  if (!start || !end) {
    throw new RangeError(`nodeIndex ${nodeIndex} matches none of the ${nodes.length} nodes`);
  }
  return interpolatePoint(start, end, index % 1);
}

/** Holds the node at `focusY`. Near the finish it scrolls ahead of the avatar, to reveal the landmark early. */
export function getScrollOffset(
  { nodePositions, focusY, maxFocusY, maxScrollOffset }: Projection,
  nodeIndex: number,
): number {
  'worklet';
  const { y } = getNodePosition(nodePositions, nodeIndex);
  return clampValue(Math.min(y - focusY, 2 * (y - maxFocusY)), 0, maxScrollOffset);
}
