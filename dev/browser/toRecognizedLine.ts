import type { Line } from 'tesseract.js';
import type { RecognizedLine } from '../../src/domain/scan/RecognizedLine';

/** Derives `cornerPoints` as the parallelogram inside `bbox` that has the slope of `baseline`. */
export function toRecognizedLine({
  text,
  bbox,
  baseline,
}: Pick<Line, 'text' | 'bbox' | 'baseline'>): RecognizedLine {
  const { x0: left, y0: top, x1: right, y1: bottom } = bbox;
  const downwardOffset = Math.max(0, baseline.y1 - baseline.y0);
  const upwardOffset = Math.max(0, baseline.y0 - baseline.y1);

  return {
    text: text.trim(),
    frame: { left, top, width: right - left, height: bottom - top },
    cornerPoints: [
      { x: left, y: top + upwardOffset },
      { x: right, y: top + downwardOffset },
      { x: right, y: bottom - upwardOffset },
      { x: left, y: bottom - downwardOffset },
    ],
  };
}
