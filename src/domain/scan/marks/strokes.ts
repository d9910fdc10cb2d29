import { type Corners, getBounds, getDistance } from '../geometry';
import type { Point } from '../RecognizedLine';

const SAMPLE_POSITIONS = [0.2, 0.35, 0.5, 0.65, 0.8];

export type Stroke = readonly [Point, Point];

/** Returns the point furthest in the given direction. `points` must not be empty. */
export function findExtremePoint(points: readonly Point[], directionX: number, directionY: number): Point {
  return points.reduce((extreme, point) =>
    (point.x - extreme.x) * directionX + (point.y - extreme.y) * directionY > 0 ? point : extreme,
  );
}

/** Returns the extreme points along the diagonals, clockwise from the top left. */
export function findCorners(points: readonly Point[]): Corners {
  return [
    findExtremePoint(points, -1, -1),
    findExtremePoint(points, 1, -1),
    findExtremePoint(points, 1, 1),
    findExtremePoint(points, -1, 1),
  ];
}

/** Returns where the strokes of a cross with these `corners` meet: the centre of its narrowest pixel row. */
export function findIntersection(points: readonly Point[], corners: Corners): Point {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  let narrowestRow = getBounds(points);
  for (let y = Math.max(topLeft.y, topRight.y); y <= Math.min(bottomLeft.y, bottomRight.y); y++) {
    const rowPoints = points.filter((point) => point.y === y);
    const row = getBounds(rowPoints);
    if (rowPoints.length > 0 && row.right - row.left < narrowestRow.right - narrowestRow.left)
      narrowestRow = row;
  }
  return { x: (narrowestRow.left + narrowestRow.right) / 2, y: narrowestRow.top };
}

export function getSides([topLeft, topRight, bottomRight, bottomLeft]: Corners): Stroke[] {
  return [
    [topLeft, topRight],
    [topRight, bottomRight],
    [bottomRight, bottomLeft],
    [bottomLeft, topLeft],
  ];
}

/** Returns evenly spaced points between the ends of the stroke. */
export function sampleStroke([start, end]: Stroke): Point[] {
  return SAMPLE_POSITIONS.map((position) => ({
    x: start.x + (end.x - start.x) * position,
    y: start.y + (end.y - start.y) * position,
  }));
}

export function hasInkNear(inkPoints: readonly Point[], sample: Point, tolerance: number): boolean {
  const squaredTolerance = tolerance * tolerance;
  return inkPoints.some(
    ({ x, y }) => (x - sample.x) * (x - sample.x) + (y - sample.y) * (y - sample.y) <= squaredTolerance,
  );
}

/** Returns the distance from the point to the infinite line through the stroke. */
export function getLineDistance({ x, y }: Point, [start, end]: Stroke): number {
  return (
    Math.abs((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)) / getDistance(start, end)
  );
}
