import type { Size } from '../RecognizedLine';
import { getQuantile } from '../statistics';
import { OUTSIDE_IMAGE, type Patch } from './extractPatch';
import { WINDOW_LEFT_EXTENT } from './getSearchWindows';

/** In line heights: wider than a pen stroke, narrower than a shadow. */
const BACKGROUND_TILE_SIZE = 0.4;

/** Contrast is the percentage by which a pixel is darker than the paper around it. */
const MIN_INK_CONTRAST = 10;
const MIN_FRACTION_OF_TEXT_CONTRAST = 0.3;
const MAX_FRACTION_OF_TEXT_CONTRAST = 0.55;
const RULING_CONTRAST_FACTOR = 1.8;
const DARK_INK_CONTRAST_FACTOR = 1.5;
const TEXT_QUANTILE = 0.8;
const RULING_QUANTILE = 0.08;

export const PAPER = 0;
/** Belongs to a stroke only if it is connected to `DARK_INK` (hysteresis thresholding). */
const FAINT_INK = 1;
export const DARK_INK = 2;

export interface InkMask extends Size {
  /** `PAPER`, `FAINT_INK` or `DARK_INK` for each pixel, in row-major order. */
  values: Uint8Array;
  pixelsPerLineHeight: number;
}

/** Separates handwriting from paper, shadows and printed ruling. */
export function binarizePatch(patch: Patch): InkMask {
  const { width, height, pixelsPerLineHeight } = patch;
  const contrasts = measureContrasts(patch);
  const threshold = chooseThreshold(contrasts, patch);
  const values = new Uint8Array(contrasts.length);
  for (let index = 0, count = values.length; index < count; index++) {
    const contrast = contrasts[index] ?? 0;
    if (contrast > threshold)
      values[index] = contrast > threshold * DARK_INK_CONTRAST_FACTOR ? DARK_INK : FAINT_INK;
  }
  return { width, height, values, pixelsPerLineHeight };
}

/** Takes the brightest pixel of each tile as its paper. */
function measureContrasts({ width, height, pixels, pixelsPerLineHeight }: Patch): Uint8Array {
  const contrasts = new Uint8Array(pixels.length);
  const tileSize = Math.ceil(BACKGROUND_TILE_SIZE * pixelsPerLineHeight);
  for (let top = 0; top < height; top += tileSize) {
    const bottom = Math.min(height, top + tileSize);
    for (let left = 0; left < width; left += tileSize) {
      const right = Math.min(width, left + tileSize);
      let paper = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const luminance = pixels[y * width + x] ?? OUTSIDE_IMAGE;
          if (luminance > paper) paper = luminance;
        }
      }
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const luminance = pixels[y * width + x] ?? OUTSIDE_IMAGE;
          if (luminance !== OUTSIDE_IMAGE) contrasts[y * width + x] = (100 * (paper - luminance)) / paper;
        }
      }
    }
  }
  return contrasts;
}

/** A ruled line crosses every pixel column, so the lowest column maxima measure it and the highest measure text. */
function chooseThreshold(
  contrasts: Uint8Array,
  { width, height, pixels, pixelsPerLineHeight }: Patch,
): number {
  const columnMaxima = new Uint8Array(width);
  for (let x = 0; x < width; x++) {
    let maximum = 0;
    for (let y = 0; y < height; y++) {
      const contrast = contrasts[y * width + x] ?? 0;
      if (contrast > maximum) maximum = contrast;
    }
    columnMaxima[x] = maximum;
  }
  const textContrast = getQuantile(
    columnMaxima.subarray(WINDOW_LEFT_EXTENT * pixelsPerLineHeight),
    TEXT_QUANTILE,
  );
  const centreRow = pixels.subarray(Math.floor(height / 2) * width);
  const visibleMaxima = columnMaxima.filter((_, x) => centreRow[x] !== OUTSIDE_IMAGE);
  const rulingContrast = getQuantile(visibleMaxima, RULING_QUANTILE);
  return Math.max(
    MIN_INK_CONTRAST,
    textContrast * MIN_FRACTION_OF_TEXT_CONTRAST,
    Math.min(rulingContrast * RULING_CONTRAST_FACTOR, textContrast * MAX_FRACTION_OF_TEXT_CONTRAST),
  );
}
