import { type Bounds, toImagePoint } from '../geometry';
import type { GrayscaleImage } from '../GrayscaleImage';
import type { PageTransform } from '../PageLayout';
import type { MarkerCrop } from '../planMarkerCrop';
import type { Point } from '../RecognizedLine';

/** The value of a patch pixel that lies outside the image. Every other pixel is at least 1. */
export const OUTSIDE_IMAGE = 0;

/** The deskewed pixels of one search window. */
export interface Patch extends GrayscaleImage {
  pixelsPerLineHeight: number;
}

/** Resamples `window`, in page coordinates, from `image`, which holds the pixels of `crop`. */
export function extractPatch(
  window: Bounds,
  transform: PageTransform,
  { region }: MarkerCrop,
  image: GrayscaleImage,
): Patch {
  const scaleX = image.width / region.width;
  const scaleY = image.height / region.height;
  const pixelsPerLineHeight = transform.lineHeight * scaleY;
  const toCropPoint = (x: number, y: number): Point => {
    const pagePoint = { x: window.left + x / pixelsPerLineHeight, y: window.top + y / pixelsPerLineHeight };
    const imagePoint = toImagePoint(pagePoint, transform);
    return { x: (imagePoint.x - region.left) * scaleX, y: (imagePoint.y - region.top) * scaleY };
  };

  const width = Math.round((window.right - window.left) * pixelsPerLineHeight);
  const height = Math.round((window.bottom - window.top) * pixelsPerLineHeight);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = toCropPoint(0, y);
    const next = toCropPoint(1, y);
    const stepX = next.x - start.x;
    const stepY = next.y - start.y;
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = sampleBilinear(image, start.x + x * stepX, start.y + x * stepY);
    }
  }
  return { width, height, pixels, pixelsPerLineHeight };
}

function sampleBilinear({ width, height, pixels }: GrayscaleImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return OUTSIDE_IMAGE;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const topLeft = pixels[index] ?? 0;
  const bottomLeft = pixels[index + width] ?? 0;
  const top = topLeft + ((pixels[index + 1] ?? 0) - topLeft) * (x - column);
  const bottom = bottomLeft + ((pixels[index + width + 1] ?? 0) - bottomLeft) * (x - column);
  const luminance = top + (bottom - top) * (y - row);
  return luminance < 1 ? 1 : luminance;
}
