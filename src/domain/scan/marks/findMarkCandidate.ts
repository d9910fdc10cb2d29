import type { Bounds } from '../geometry';
import type { VisibleMark } from '../RowMark';
import type { InkMask } from './binarizePatch';
import { classifyGlyph } from './classifyGlyph';
import { findGlyphs, type Glyph } from './findGlyphs';
import type { OutlineShape } from './findOutline';
import { WINDOW_LEFT_EXTENT } from './getSearchWindows';

// In line heights.
const MAX_MARK_WIDTH = 1.8;
const MIN_GAP = 0.06;
const MAX_GAP_WITHOUT_OUTLINE = 1.8;
const MIN_DISTINCT_GAP = 0.2;
const MAX_LETTER_GAP = 0.33;
/** A glyph that extends less far into the recognizer's frame was not read. */
const MIN_FRAME_OVERLAP = 0.15;

/** Inside the frame, the gap after a mark must be this many times the gap between the next two letters. */
const MIN_LETTER_GAP_RATIO = 1.5;
/** Allows for a tick in front of a bullet. */
const MAX_OUTSIDE_GLYPH_COUNT = 2;

/** A mark judged from its own row only. */
export interface MarkCandidate {
  mark: VisibleMark;
  outlineShape: OutlineShape | null;
  /** False if the glyph could as well be the start of the text. */
  isDistinct: boolean;
}

/** Returns the most specific isolated glyph at the start of the row. `windowLeft` is the page x of `mask`. */
export function findMarkCandidate(mask: InkMask, windowLeft: number): MarkCandidate | null {
  const glyphs = findGlyphs(mask);
  const firstInsideIndex = glyphs.findIndex((glyph) => isInsideFrame(glyph, mask));
  const candidates = glyphs
    .slice(Math.max(0, firstInsideIndex - MAX_OUTSIDE_GLYPH_COUNT), firstInsideIndex + 1)
    .flatMap((glyph) => createCandidate(glyph, glyphs, mask, windowLeft) ?? []);
  return selectCandidate(candidates.filter(({ isDistinct }) => isDistinct)) ?? candidates[0] ?? null;
}

function isInsideFrame({ right }: Glyph, { pixelsPerLineHeight }: InkMask): boolean {
  return right / pixelsPerLineHeight > WINDOW_LEFT_EXTENT + MIN_FRAME_OVERLAP;
}

function createCandidate(
  glyph: Glyph,
  glyphs: readonly Glyph[],
  mask: InkMask,
  windowLeft: number,
): MarkCandidate | null {
  const toLineHeights = (pixelCount: number): number => pixelCount / mask.pixelsPerLineHeight;
  const getGap = (first: Bounds | undefined, second: Bounds | undefined): number | null =>
    first && second ? toLineHeights(second.left - first.right - 1) : null;

  const { kind, outlineShape, bounds } = classifyGlyph(glyph, mask);
  // A page edge, a binding or the text of another column continues outside the window.
  const isCutOff =
    glyph.left === 0 || (kind === null && (glyph.top === 0 || glyph.bottom === mask.height - 1));
  if (isCutOff || toLineHeights(bounds.right - bounds.left) > MAX_MARK_WIDTH) return null;

  const index = glyphs.indexOf(glyph);
  const nextGlyph = glyphs[index + 1];
  const mark: VisibleMark = {
    kind: kind ?? 'bullet',
    left: windowLeft + toLineHeights(bounds.left),
    textLeft: windowLeft + toLineHeights(nextGlyph?.left ?? bounds.right),
    isInsideFrame: isInsideFrame(glyph, mask),
  };
  const gapAfter = getGap(bounds, nextGlyph);
  const gap = Math.min(getGap(glyphs[index - 1], bounds) ?? Infinity, gapAfter ?? Infinity);
  if (gap < MIN_GAP || (!outlineShape && (gapAfter ?? 0) > MAX_GAP_WITHOUT_OUTLINE)) return null;

  const letterGap = getGap(nextGlyph, glyphs[index + 2]) ?? 0;
  const mayBeLetter =
    mark.isInsideFrame && (kind === null || gap < Math.max(MAX_LETTER_GAP, letterGap * MIN_LETTER_GAP_RATIO));
  return { mark, outlineShape, isDistinct: gap >= MIN_DISTINCT_GAP && !mayBeLetter };
}

function selectCandidate(candidates: readonly MarkCandidate[]): MarkCandidate | null {
  return candidates.find(({ mark }) => mark.kind !== 'bullet') ?? candidates.at(-1) ?? null;
}
