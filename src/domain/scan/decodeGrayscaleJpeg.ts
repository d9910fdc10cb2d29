import { decode } from 'jpeg-js';
import type { GrayscaleImage } from './GrayscaleImage';

const CHANNEL_COUNT = 3;

/** Averages the colour channels, so that red and green ink stay dark. Throws if `bytes` is not a JPEG. */
export function decodeGrayscaleJpeg(bytes: Uint8Array): GrayscaleImage {
  const { width, height, data } = decode(bytes, { useTArray: true, formatAsRGBA: false });
  const pixels = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < pixels.length; index++, offset += CHANNEL_COUNT) {
    pixels[index] = ((data[offset] ?? 0) + (data[offset + 1] ?? 0) + (data[offset + 2] ?? 0)) / CHANNEL_COUNT;
  }
  return { width, height, pixels };
}
