import type { Bounds } from '../geometry';
import type { Point } from '../RecognizedLine';
import type { MarkKind } from '../RowMark';
import type { InkMask } from './binarizePatch';
import { classifyStrokes } from './classifyStrokes';
import type { Glyph } from './findGlyphs';
import { findOutline, type OutlineShape } from './findOutline';

// In line heights.
const MAX_BULLET_HEIGHT = 0.3;
const MAX_SOLID_BULLET_HEIGHT = 0.6;
const MAX_ROW_CENTRE_DISTANCE = 0.5;

// As fractions of the outline's width and height.
const CENTRE_RADIUS = 0.24;
const INTERIOR_RADIUS = 0.34;

const MIN_CENTRE_INK_FRACTION = 0.12;
const MIN_SOLID_INK_FRACTION = 0.65;

interface GlyphClass {
  /** Null for any other shape, which may be a character. */
  kind: MarkKind | null;
  outlineShape: OutlineShape | null;
  /** Excludes the part of a tick that overshoots its box. */
  bounds: Bounds;
}

/** Classifies the shape of `glyph`, which was found in `mask`. */
export function classifyGlyph(glyph: Glyph, { height, pixelsPerLineHeight }: InkMask): GlyphClass {
  const outline = findOutline(glyph, pixelsPerLineHeight);
  if (outline)
    return { kind: classifyInterior(glyph.points, outline), outlineShape: outline.shape, bounds: outline };

  if (isDotOrDash(glyph, pixelsPerLineHeight)) return { kind: 'bullet', outlineShape: null, bounds: glyph };

  // The crosses of adjacent rows may touch and form one glyph.
  const rowPoints = glyph.points.filter(
    ({ y }) => Math.abs(y - height / 2) <= MAX_ROW_CENTRE_DISTANCE * pixelsPerLineHeight,
  );
  const kind = classifyStrokes(rowPoints) === 'crossed' ? 'crossed' : classifyStrokes(glyph.points);
  return { kind, outlineShape: null, bounds: glyph };
}

function isDotOrDash({ left, top, right, bottom, points }: Glyph, pixelsPerLineHeight: number): boolean {
  const height = bottom - top + 1;
  const isSolid = points.length >= (right - left + 1) * height * MIN_SOLID_INK_FRACTION;
  return height <= (isSolid ? MAX_SOLID_BULLET_HEIGHT : MAX_BULLET_HEIGHT) * pixelsPerLineHeight;
}

function classifyInterior(points: readonly Point[], outline: Bounds): MarkKind {
  const outlineArea = (outline.right - outline.left) * (outline.bottom - outline.top);
  const minInkCount = Math.PI * CENTRE_RADIUS ** 2 * outlineArea * MIN_CENTRE_INK_FRACTION;
  if (getCentralPoints(points, outline, CENTRE_RADIUS).length <= minInkCount) return 'empty';
  return classifyStrokes(getCentralPoints(points, outline, INTERIOR_RADIUS)) ?? 'ticked';
}

/** Returns the points in the central ellipse whose radii are `radius` times the size of the bounds. */
function getCentralPoints(
  points: readonly Point[],
  { left, top, right, bottom }: Bounds,
  radius: number,
): Point[] {
  return points.filter(
    ({ x, y }) => Math.hypot((x - left) / (right - left) - 0.5, (y - top) / (bottom - top) - 0.5) <= radius,
  );
}
