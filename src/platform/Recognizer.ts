import type { RecognizedLine } from '../domain/scan/RecognizedLine';

/** On-device text recognition. */
export interface Recognizer {
  /**
   * Reads the upright image at `imageUri`, which must be the output of `ImageProcessor`.
   * Resolves with no lines when the image has no text. Has no timeout and cannot be cancelled.
   */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
