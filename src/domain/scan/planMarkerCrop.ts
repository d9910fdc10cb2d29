import { type Bounds, getBounds, getCorners, toImagePoint } from './geometry';
import { getSearchWindows } from './marks/getSearchWindows';
import type { PageLayout } from './PageLayout';
import type { Frame, Size } from './RecognizedLine';

/** JPEG decoding runs in JavaScript, which a phone interprets without a JIT compiler. */
const MAX_OUTPUT_PIXEL_COUNT = 250_000;
/** Bounds the work of `detectMarks` when many search windows overlap. */
const MAX_SEARCHED_PIXEL_COUNT = 400_000;
const SHORT_LIST_PIXELS_PER_LINE_HEIGHT = 32;
const LONG_LIST_PIXELS_PER_LINE_HEIGHT = 22;
const MAX_SHORT_LIST_ROW_COUNT = 20;

export interface MarkerCrop {
  /** Integer coordinates inside the image. */
  region: Frame;
  outputSize: Size;
}

/** Returns the crop that covers the start of every row, or null if no row has a position inside the image. */
export function planMarkerCrop({ rows, transform }: PageLayout, imageSize: Size): MarkerCrop | null {
  const windows = getSearchWindows(rows);
  const corners = windows.flatMap(getCorners);
  const bounds = getBounds(corners.map((corner) => toImagePoint(corner, transform)));
  const left = Math.max(0, Math.floor(bounds.left));
  const top = Math.max(0, Math.floor(bounds.top));
  const width = Math.floor(Math.min(imageSize.width, bounds.right)) - left;
  const height = Math.floor(Math.min(imageSize.height, bounds.bottom)) - top;
  if (width < 1 || height < 1) return null;

  const scale = Math.min(
    1,
    choosePixelsPerLineHeight(windows) / transform.lineHeight,
    Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (width * height)),
  );
  const outputSize = { width: Math.floor(width * scale), height: Math.floor(height * scale) };
  if (outputSize.width < 1 || outputSize.height < 1) return null;
  return { region: { left, top, width, height }, outputSize };
}

function choosePixelsPerLineHeight(windows: readonly Bounds[]): number {
  if (windows.length <= MAX_SHORT_LIST_ROW_COUNT) return SHORT_LIST_PIXELS_PER_LINE_HEIGHT;
  const totalArea = windows.reduce(
    (sum, { left, top, right, bottom }) => sum + (right - left) * (bottom - top),
    0,
  );
  return Math.min(LONG_LIST_PIXELS_PER_LINE_HEIGHT, Math.sqrt(MAX_SEARCHED_PIXEL_COUNT / totalArea));
}
