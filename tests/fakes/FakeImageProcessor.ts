import { encode } from 'jpeg-js';
import type { Frame, Size } from '../../src/domain/scan/RecognizedLine';
import type { ImageProcessor, RotationDegrees } from '../../src/platform/ImageProcessor';
import type { FakeTemporaryFiles } from './FakeTemporaryFiles';

const PAGE_SIZE = { width: 1500, height: 2000 };

/** Treats every existing file as a photo of white paper. */
export class FakeImageProcessor implements ImageProcessor {
  isImageCorrupt = false;
  readonly requestedRotations: RotationDegrees[] = [];

  constructor(private readonly temporaryFiles: FakeTemporaryFiles) {}

  async normalizeImage(imageUri: string, rotationDegrees: RotationDegrees) {
    if (this.isImageCorrupt) throw new Error(`Cannot decode the image at "${imageUri}"`);
    this.requestedRotations.push(rotationDegrees);
    const bytes = await this.temporaryFiles.readBytes(imageUri);
    return { uri: this.temporaryFiles.createFile(bytes), ...PAGE_SIZE };
  }

  async cropImage(_imageUri: string, _region: Frame, { width, height }: Size) {
    const jpeg = encode({ width, height, data: new Uint8Array(width * height * 4).fill(255) });
    return { uri: this.temporaryFiles.createFile(jpeg.data), width, height };
  }
}
