import type { InkMask } from './binarizePatch';
import { WINDOW_LEFT_EXTENT } from './getSearchWindows';

// In line heights.
const MIN_UNDERLINE_LENGTH = 1.2;
const MIN_DISTANCE_BELOW_CENTRE = 0.15;
const STROKE_CLEARANCE = 0.13;

/** Returns whether a thin horizontal stroke runs below the start of the row's text. */
export function hasUnderline({ width, height, values, pixelsPerLineHeight }: InkMask): boolean {
  const clearance = Math.ceil(STROKE_CLEARANCE * pixelsPerLineHeight);
  const firstY = Math.ceil(height / 2 + MIN_DISTANCE_BELOW_CENTRE * pixelsPerLineHeight);
  const firstX = Math.floor(WINDOW_LEFT_EXTENT * pixelsPerLineHeight);

  for (let y = firstY; y < height - clearance; y++) {
    let thinLength = 0;
    for (let index = y * width + firstX; index < (y + 1) * width; index++) {
      if (!values[index - width] && !values[index] && !values[index + width]) thinLength = 0;
      else if (!values[index - clearance * width] && !values[index + clearance * width]) thinLength++;
      if (thinLength >= MIN_UNDERLINE_LENGTH * pixelsPerLineHeight) return true;
    }
  }
  return false;
}
