import type { Size } from './RecognizedLine';

export interface GrayscaleImage extends Size {
  /** Luminance from 0 to 255 in row-major order. */
  pixels: Uint8Array;
}
