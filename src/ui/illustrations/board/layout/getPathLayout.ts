import type { Board } from '../../../../domain/boards/Board';
import { getDistance, interpolatePoint, type Point } from './geometry';

export const LANDMARK_POSITION: Point = { x: 0, y: 62 };
export const PATH_WIDTH = 46;

const FINISH_POSITION: Point = { x: 0, y: 104 };
const MAX_BEND_X = 118;
const SAMPLES_PER_BEND = 28;
/** Length of the vertical Bézier handles relative to `bendSpacing`. Larger values give rounder bends. */
const HANDLE_RATIO = 0.56;
/** The path continues this far below the start node, to fill the bottom inset and tall viewports. */
const OVERSCAN_HEIGHT = 480;

export interface PathLayout {
  /** The centre line from the landmark downwards, in ascending y. */
  points: Point[];
  bends: Point[];
  /** Indexed by node index, so in descending y. */
  nodes: Point[];
  bottom: number;
}

function sampleCurve(start: Point, end: Point): Point[] {
  return Array.from({ length: SAMPLES_PER_BEND }, (_, index) => {
    const t = (index + 1) / SAMPLES_PER_BEND;
    const startHandleWeight = 3 * (1 - t) ** 2 * t;
    const endHandleWeight = 3 * (1 - t) * t ** 2;
    const ratioX = endHandleWeight + t ** 3;
    const ratioY = startHandleWeight * HANDLE_RATIO + endHandleWeight * (1 - HANDLE_RATIO) + t ** 3;
    return { x: start.x + (end.x - start.x) * ratioX, y: start.y + (end.y - start.y) * ratioY };
  });
}

/** Traces the path from the finish downwards, adding a node after every `nodeSpacing` of its length. */
export function getPathLayout({ nodeCount, path }: Board): PathLayout {
  const points = [LANDMARK_POSITION, FINISH_POSITION];
  const nodes = [FINISH_POSITION];
  const bends: Point[] = [];
  let lastPoint = FINISH_POSITION;
  let lastNode = FINISH_POSITION;
  let distanceToNode = path.nodeSpacing;

  while (nodes.length < nodeCount || lastPoint.y < lastNode.y + OVERSCAN_HEIGHT) {
    const offset = path.bendOffsets[bends.length % path.bendOffsets.length] ?? 0;
    const bend = { x: offset * MAX_BEND_X, y: lastPoint.y + path.bendSpacing };
    bends.push(bend);
    for (const point of sampleCurve(lastPoint, bend)) {
      const distance = getDistance(lastPoint, point);
      if (distance >= distanceToNode && nodes.length < nodeCount) {
        lastNode = interpolatePoint(lastPoint, point, distanceToNode / distance);
        nodes.unshift(lastNode);
        distanceToNode += path.nodeSpacing;
      }
      distanceToNode -= distance;
      points.push(point);
      lastPoint = point;
    }
  }
  return { points, bends, nodes, bottom: lastNode.y + OVERSCAN_HEIGHT };
}
