import { getBounds, getDistance, getMidpoint } from '../geometry';
import type { Point } from '../RecognizedLine';
import { getFraction } from '../statistics';
import {
  findCorners,
  findExtremePoint,
  findIntersection,
  getLineDistance,
  getSides,
  hasInkNear,
  sampleStroke,
  type Stroke,
} from './strokes';

// As fractions of the longer side of the ink's bounds.
const CROSS_TOLERANCE = 0.17;
const MIN_CROSS_ARM_OFFSET = 0.08;
const MIN_CROSS_END_DISTANCE = 0.35;
const TICK_TOLERANCE = 0.13;
const MIN_TICK_DESCENT = 0.15;
const MIN_TICK_ASCENT = 0.55;
const MIN_TICK_START_OFFSET = 0.08;
const MIN_TICK_END_OFFSET = 0.35;

const MIN_TOLERANCE_PIXELS = 2;
const MIN_FITTED_INK_FRACTION = 0.9;
/** A tick rises further than it falls, unlike the letter V. */
const MIN_TICK_ASCENT_RATIO = 1.35;
/** The start of a tick is its leftmost point, and the upper one among equals. */
const TICK_START_DIRECTION_Y = -0.3;

/** Classifies ink that consists of two strokes. Returns null for any other shape. */
export function classifyStrokes(points: readonly Point[]): 'ticked' | 'crossed' | null {
  if (points.length === 0) return null;
  const { left, top, right, bottom } = getBounds(points);
  const size = Math.max(right - left, bottom - top) + 1;
  if (isCross(points, size)) return 'crossed';
  return isTick(points, size) ? 'ticked' : null;
}

/** Fits four arms instead of two lines, because handwritten strokes curve. */
function isCross(points: readonly Point[], size: number): boolean {
  const corners = findCorners(points);
  const isOpenSide = ([start, end]: Stroke): boolean =>
    getDistance(start, end) >= size * MIN_CROSS_END_DISTANCE && isPaper(getMidpoint(start, end), points);
  if (!getSides(corners).every(isOpenSide)) return false;

  const centre = findIntersection(points, corners);
  const isDiagonal = ({ x, y }: Point): boolean =>
    Math.min(Math.abs(x - centre.x), Math.abs(y - centre.y)) >=
    Math.max(MIN_TOLERANCE_PIXELS, size * MIN_CROSS_ARM_OFFSET);
  const arms = corners.map((corner): Stroke => [centre, corner]);
  return corners.every(isDiagonal) && matchesStrokes(points, arms, size * CROSS_TOLERANCE);
}

function isTick(points: readonly Point[], size: number): boolean {
  const start = findExtremePoint(points, -1, TICK_START_DIRECTION_Y);
  const vertex = findExtremePoint(points, 0, 1);
  const end = findExtremePoint(points, 1, -1);
  const strokes: Stroke[] = [
    [start, vertex],
    [vertex, end],
  ];
  return (
    vertex.y - start.y >= size * MIN_TICK_DESCENT &&
    vertex.y - end.y >= (vertex.y - start.y) * MIN_TICK_ASCENT_RATIO &&
    vertex.y - end.y >= size * MIN_TICK_ASCENT &&
    vertex.x - start.x >= size * MIN_TICK_START_OFFSET &&
    end.x - vertex.x >= size * MIN_TICK_END_OFFSET &&
    sampleStroke([start, end]).some((sample) => isPaper(sample, points)) &&
    matchesStrokes(points, strokes, size * TICK_TOLERANCE)
  );
}

function isPaper(sample: Point, inkPoints: readonly Point[]): boolean {
  return !hasInkNear(inkPoints, sample, 1);
}

/** Returns whether nearly all `points` lie on `strokes`, and every stroke has ink along its length. */
function matchesStrokes(points: readonly Point[], strokes: readonly Stroke[], tolerance: number): boolean {
  const maxDistance = Math.max(MIN_TOLERANCE_PIXELS, tolerance);
  const isOnStroke = (point: Point): boolean =>
    strokes.some((stroke) => getLineDistance(point, stroke) <= maxDistance);
  return (
    getFraction(points, isOnStroke) >= MIN_FITTED_INK_FRACTION &&
    strokes.flatMap(sampleStroke).every((sample) => hasInkNear(points, sample, maxDistance))
  );
}
