import type { Frame, Size } from '../domain/scan/RecognizedLine';

/** A JPEG file in the cache. The caller deletes it through `TemporaryFiles`. */
export interface TemporaryImage extends Size {
  uri: string;
}

export type RotationDegrees = 0 | 90 | 180 | 270;

/** Each call rejects when the image at `imageUri` is missing or cannot be decoded. */
export interface ImageProcessor {
  /** Re-encodes the image upright and at a bounded size, then rotates it clockwise by `rotationDegrees`. */
  normalizeImage(imageUri: string, rotationDegrees: RotationDegrees): Promise<TemporaryImage>;
  /** Crops the image to `region`, which must lie inside it, and scales the crop to `outputSize`. */
  cropImage(imageUri: string, region: Frame, outputSize: Size): Promise<TemporaryImage>;
}
