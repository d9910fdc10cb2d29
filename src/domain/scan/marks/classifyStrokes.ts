import { getBounds, getDistance, getMidpoint } from '../geometry';
import type { Point } from '../RecognizedLine';
import { getFraction } from '../statistics';
import {
  findCorners,
  findExtremePoint,
  getLineDistance,
  getSides,
  hasInkNear,
  sampleStroke,
  type Stroke,
} from './strokes';

// As fractions of the longer side of the ink's bounds.
const STROKE_TOLERANCE = 0.16;
const MIN_CROSS_END_DISTANCE = 0.35;
const MIN_TICK_DESCENT = 0.15;
const MIN_TICK_ASCENT = 0.55;
const MIN_TICK_START_OFFSET = 0.08;

const MIN_TOLERANCE_PIXELS = 2;
const MIN_FITTED_INK_FRACTION = 0.88;
/** A tick rises further than it falls, unlike the letter V. */
const MIN_TICK_ASCENT_RATIO = 1.35;
/** The start of a tick is its leftmost point, and the upper one among equals. */
const TICK_START_DIRECTION_Y = -0.3;

/** Classifies ink that consists of two straight strokes. Returns null for any other shape. */
export function classifyStrokes(points: readonly Point[]): 'ticked' | 'crossed' | null {
  if (points.length === 0) return null;
  const { left, top, right, bottom } = getBounds(points);
  const size = Math.max(right - left, bottom - top) + 1;
  const tolerance = Math.max(MIN_TOLERANCE_PIXELS, size * STROKE_TOLERANCE);
  if (isCross(points, size, tolerance)) return 'crossed';
  return isTick(points, size, tolerance) ? 'ticked' : null;
}

function isCross(points: readonly Point[], size: number, tolerance: number): boolean {
  const corners = findCorners(points);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const isOpenSide = ([start, end]: Stroke): boolean =>
    getDistance(start, end) >= size * MIN_CROSS_END_DISTANCE &&
    !hasInkNear(points, getMidpoint(start, end), tolerance / 2);
  const strokes: Stroke[] = [
    [topLeft, bottomRight],
    [topRight, bottomLeft],
  ];
  return getSides(corners).every(isOpenSide) && matchesStrokes(points, strokes, tolerance);
}

function isTick(points: readonly Point[], size: number, tolerance: number): boolean {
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
    end.x > vertex.x &&
    matchesStrokes(points, strokes, tolerance)
  );
}

/** Returns whether nearly all `points` lie on `strokes`, and every stroke has ink along its length. */
function matchesStrokes(points: readonly Point[], strokes: readonly Stroke[], tolerance: number): boolean {
  const isOnStroke = (point: Point): boolean =>
    strokes.some((stroke) => getLineDistance(point, stroke) <= tolerance);
  return (
    getFraction(points, isOnStroke) >= MIN_FITTED_INK_FRACTION &&
    strokes.flatMap(sampleStroke).every((sample) => hasInkNear(points, sample, tolerance))
  );
}
