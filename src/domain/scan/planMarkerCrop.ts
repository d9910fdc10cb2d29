import type { PageLayout } from './PageLayout';
import type { Frame, Size } from './RecognizedLine';

const MAX_OUTPUT_PIXEL_COUNT = 300_000;

export interface MarkerCrop {
  region: Frame;
  outputSize: Size;
}

export function planMarkerCrop(layout: PageLayout, imageSize: Size): MarkerCrop | null {
  if (layout.rows.length === 0) return null;
  const { width, height } = imageSize;
  const scale = Math.min(1, Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (width * height)));
  return {
    region: { left: 0, top: 0, width, height },
    outputSize: { width: Math.floor(width * scale), height: Math.floor(height * scale) },
  };
}
