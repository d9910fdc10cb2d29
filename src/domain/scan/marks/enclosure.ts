import { type Bounds, getBounds } from '../geometry';
import type { Point } from '../RecognizedLine';
import type { Glyph } from './findGlyphs';

/** A pixel row or column counts if it encloses this fraction of what the fullest one does. */
const MIN_PROFILE_FRACTION = 0.4;
/** An open corner interrupts the enclosed area for up to this fraction of a side. */
const MAX_CORNER_GAP_FRACTION = 0.2;

/** Returns the bounds of the main area of `enclosedPoints`, without thin strokes that extend from it. */
export function findDenseBounds(enclosedPoints: readonly Point[]): Bounds {
  const outerBounds = getBounds(enclosedPoints);
  const xCoordinates = enclosedPoints.map(({ x }) => x);
  const [left, right] = findDenseRange(xCoordinates, outerBounds.right);
  const yCoordinates = enclosedPoints.filter(({ x }) => x >= left && x <= right).map(({ y }) => y);
  const [top, bottom] = findDenseRange(yCoordinates, outerBounds.bottom);
  return { left, top, right, bottom };
}

/** Returns the ink and the pixels with ink on all four sides. Unlike a flood fill, this tolerates open corners. */
export function getEnclosedPoints({ points, left, top, right, bottom }: Glyph): Point[] {
  const rowStarts = new Int16Array(bottom + 1).fill(right + 1);
  const rowEnds = new Int16Array(bottom + 1).fill(left - 1);
  const columnStarts = new Int16Array(right + 1).fill(bottom + 1);
  const columnEnds = new Int16Array(right + 1).fill(top - 1);
  for (const { x, y } of points) {
    if (x < (rowStarts[y] ?? 0)) rowStarts[y] = x;
    if (x > (rowEnds[y] ?? 0)) rowEnds[y] = x;
    if (y < (columnStarts[x] ?? 0)) columnStarts[x] = y;
    if (y > (columnEnds[x] ?? 0)) columnEnds[x] = y;
  }
  const enclosedPoints: Point[] = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = rowStarts[y] ?? 0; x <= (rowEnds[y] ?? 0); x++) {
      if (y >= (columnStarts[x] ?? 0) && y <= (columnEnds[x] ?? 0)) enclosedPoints.push({ x, y });
    }
  }
  return enclosedPoints;
}

/** Returns the longest inclusive range of coordinates that are frequent in `coordinates`. */
function findDenseRange(coordinates: readonly number[], maxCoordinate: number): [number, number] {
  const counts = new Uint16Array(maxCoordinate + 1);
  for (const coordinate of coordinates) counts[coordinate] = (counts[coordinate] ?? 0) + 1;
  const maxCount = Math.max(...counts);
  let range: [number, number] = [0, -1];
  let start = 0;
  let previousEnd = -Infinity;
  for (let end = 0; end <= maxCoordinate; end++) {
    if ((counts[end] ?? 0) < maxCount * MIN_PROFILE_FRACTION) continue;
    if (end - previousEnd > maxCount * MAX_CORNER_GAP_FRACTION + 1) start = end;
    if (end - start > range[1] - range[0]) range = [start, end];
    previousEnd = end;
  }
  return range;
}
