import { DARK_INK, type InkMask } from './binarizePatch';
import { WINDOW_LEFT_EXTENT } from './getSearchWindows';

// In line heights.
const FRAME_CLEARANCE = 0.2;
const MAX_CENTRE_DISTANCE = 0.3;

/** Returns the distance from the start of the row to the closest ink on its left, in line heights. */
export function measureBlankMargin({ width, height, values, pixelsPerLineHeight }: InkMask): number {
  const right = Math.round((WINDOW_LEFT_EXTENT - FRAME_CLEARANCE) * pixelsPerLineHeight);
  const top = Math.round(height / 2 - MAX_CENTRE_DISTANCE * pixelsPerLineHeight);
  let lastInkX = 0;
  for (let y = top; y < height - top; y++) {
    lastInkX = Math.max(lastInkX, values.subarray(y * width, y * width + right).lastIndexOf(DARK_INK));
  }
  return WINDOW_LEFT_EXTENT - lastInkX / pixelsPerLineHeight;
}
