import type { InkMask } from './binarizePatch';
import { WINDOW_LEFT_EXTENT } from './getSearchWindows';

// In line heights.
const MARGIN_WIDTH = 1.5;
const FRAME_CLEARANCE = 0.2;
const MAX_CENTRE_DISTANCE = 0.3;

/** Returns whether there is no ink directly in front of the row's text. */
export function isMarginBlank({ width, height, values, pixelsPerLineHeight }: InkMask): boolean {
  const left = Math.round((WINDOW_LEFT_EXTENT - MARGIN_WIDTH) * pixelsPerLineHeight);
  const right = Math.round((WINDOW_LEFT_EXTENT - FRAME_CLEARANCE) * pixelsPerLineHeight);
  const top = Math.round(height / 2 - MAX_CENTRE_DISTANCE * pixelsPerLineHeight);
  for (let y = top; y < height - top; y++) {
    if (values.subarray(y * width + left, y * width + right).includes(1)) return false;
  }
  return true;
}
