import type { Bounds } from '../geometry';
import type { Point } from '../RecognizedLine';
import { getFraction } from '../statistics';
import { findDenseBounds, getEnclosedPoints } from './enclosure';
import type { Glyph } from './findGlyphs';
import { findCorners, getSides, hasInkNear, sampleStroke } from './strokes';

// In line heights.
const MIN_SIDE_LENGTH = 0.35;
const MAX_SIDE_LENGTH = 1.8;

const MAX_ASPECT_RATIO = 2;
/** How far ink may lie from the ideal outline, as a fraction of the outline's longer side. */
const OUTLINE_TOLERANCE = 0.11;
const MIN_TOLERANCE_PIXELS = 1.5;
const MIN_INKED_PERIMETER_FRACTION = 0.9;
/** The remaining ink is the overshoot of a tick. A loop in a word has more ink around it. */
const MIN_CONTAINED_INK_FRACTION = 0.7;
/** A filled bullet or a scribble covers more of the area that it encloses. */
const MAX_INK_COVERAGE = 0.85;
/** The area between the four corners as a fraction of the bounds: 1 for a rectangle, 0.5 for a circle. */
const MIN_RECTANGLE_AREA_FRACTION = 0.68;
const ELLIPSE_SAMPLE_COUNT = 20;

export type OutlineShape = 'rectangular' | 'round';

interface Outline extends Bounds {
  shape: OutlineShape;
}

/** Returns the box or circle that `glyph` consists of, whatever is drawn inside it. */
export function findOutline(glyph: Glyph, pixelsPerLineHeight: number): Outline | null {
  const enclosedPoints = getEnclosedPoints(glyph);
  const bounds = findDenseBounds(enclosedPoints);
  const { left, top, right, bottom } = bounds;
  const shortSide = Math.min(right - left, bottom - top) + 1;
  const longSide = Math.max(right - left, bottom - top) + 1;
  const tolerance = Math.max(MIN_TOLERANCE_PIXELS, longSide * OUTLINE_TOLERANCE);
  const points = getPointsWithin(glyph.points, bounds, tolerance);
  const isPlausible =
    shortSide >= MIN_SIDE_LENGTH * pixelsPerLineHeight &&
    longSide <= MAX_SIDE_LENGTH * pixelsPerLineHeight &&
    longSide <= shortSide * MAX_ASPECT_RATIO &&
    points.length >= glyph.points.length * MIN_CONTAINED_INK_FRACTION &&
    glyph.points.length <= enclosedPoints.length * MAX_INK_COVERAGE;
  const shape = isPlausible ? fitShape(points, bounds, tolerance) : null;
  return shape && { ...bounds, shape };
}

function getPointsWithin(
  points: readonly Point[],
  { left, top, right, bottom }: Bounds,
  margin: number,
): Point[] {
  return points.filter(
    ({ x, y }) => x >= left - margin && x <= right + margin && y >= top - margin && y <= bottom + margin,
  );
}

function fitShape(points: readonly Point[], bounds: Bounds, tolerance: number): OutlineShape | null {
  const isInked = (perimeter: Point[]): boolean =>
    getFraction(perimeter, (sample) => hasInkNear(points, sample, tolerance)) >= MIN_INKED_PERIMETER_FRACTION;
  const sides = getSides(findCorners(getPointsWithin(points, bounds, 1)));
  const polygonArea = sides.reduce((sum, [start, end]) => sum + start.x * end.y - end.x * start.y, 0) / 2;
  const boundsArea = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  if (polygonArea >= boundsArea * MIN_RECTANGLE_AREA_FRACTION && isInked(sides.flatMap(sampleStroke))) {
    return 'rectangular';
  }
  return isInked(sampleEllipse(bounds)) ? 'round' : null;
}

function sampleEllipse({ left, top, right, bottom }: Bounds): Point[] {
  return Array.from({ length: ELLIPSE_SAMPLE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SAMPLE_COUNT;
    return {
      x: (left + right + (right - left) * Math.cos(angle)) / 2,
      y: (top + bottom + (bottom - top) * Math.sin(angle)) / 2,
    };
  });
}
