import { type Bounds, getBounds } from '../geometry';
import type { Point } from '../RecognizedLine';
import { DARK_INK, type InkMask, PAPER } from './binarizePatch';

// In line heights.
const MIN_DOT_SIZE = 0.09;
const MAX_DOT_SIZE = 0.2;
const MAX_CENTRE_DISTANCE = 0.3;
const MAX_STROKE_GAP = 0.2;

/** More dots than this in one search window are printed on the paper. */
const MAX_HANDWRITTEN_DOT_COUNT = 5;

/** The ink of one character or mark, in patch pixels. The bounds are inclusive. */
export interface Glyph extends Bounds {
  points: Point[];
}

function createGlyph(points: Point[]): Glyph {
  return { ...getBounds(points), points };
}

/** Returns the glyphs on the centre line of `mask` from left to right, without specks and adjacent rows. */
export function findGlyphs(mask: InkMask): Glyph[] {
  const { height, pixelsPerLineHeight } = mask;
  const components = removeSpecks(findComponents(mask), pixelsPerLineHeight);
  const centralComponents = components.filter(
    ({ top, bottom }) =>
      Math.max(top - height / 2, height / 2 - bottom) <= MAX_CENTRE_DISTANCE * pixelsPerLineHeight,
  );
  // The top or bottom side of a box may be a separate stroke that does not reach the centre line.
  const rowComponents = components.filter((component) =>
    centralComponents.some((central) => isPartOf(component, central, MAX_STROKE_GAP * pixelsPerLineHeight)),
  );
  return mergeOverlapping(rowComponents);
}

function removeSpecks(components: readonly Glyph[], pixelsPerLineHeight: number): Glyph[] {
  const getSize = ({ left, top, right, bottom }: Glyph): number =>
    (Math.max(right - left, bottom - top) + 1) / pixelsPerLineHeight;
  const dotCount = components.filter((component) => getSize(component) < MAX_DOT_SIZE).length;
  const minSize = dotCount > MAX_HANDWRITTEN_DOT_COUNT ? MAX_DOT_SIZE : MIN_DOT_SIZE;
  return components.filter((component) => getSize(component) >= minSize);
}

function isPartOf(part: Bounds, whole: Bounds, margin: number): boolean {
  return (
    part.top >= whole.top - margin &&
    part.bottom <= whole.bottom + margin &&
    part.left <= whole.right &&
    part.right >= whole.left
  );
}

/** Labels 8-connected components by flood fill. */
function findComponents({ width, height, values }: InkMask): Glyph[] {
  const unvisited = values.slice();
  const components: Glyph[] = [];
  for (let start = unvisited.indexOf(DARK_INK); start >= 0; start = unvisited.indexOf(DARK_INK, start)) {
    unvisited[start] = PAPER;
    const points = [{ x: start % width, y: Math.floor(start / width) }];
    for (const point of points) {
      const left = point.x > 0 ? point.x - 1 : 0;
      for (let y = point.y > 0 ? point.y - 1 : 0; y <= point.y + 1 && y < height; y++) {
        for (let x = left; x <= point.x + 1 && x < width; x++) {
          if (unvisited[y * width + x] === PAPER) continue;
          unvisited[y * width + x] = PAPER;
          points.push({ x, y });
        }
      }
    }
    components.push(createGlyph(points));
  }
  return components;
}

/** Merges components that share pixel columns, such as a box and the tick inside it. */
function mergeOverlapping(components: Glyph[]): Glyph[] {
  const glyphs: Glyph[] = [];
  for (const component of components.sort((first, second) => first.left - second.left)) {
    const previous = glyphs.at(-1);
    if (previous && component.left <= previous.right) {
      glyphs[glyphs.length - 1] = createGlyph(previous.points.concat(component.points));
    } else {
      glyphs.push(component);
    }
  }
  return glyphs;
}
