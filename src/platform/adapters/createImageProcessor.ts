import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { ImageProcessor, TemporaryImage } from '../ImageProcessor';

/** Gives each line of a 100-line page about 25 pixels. ML Kit needs 16 per character. */
const MAX_IMAGE_SIDE_PX = 2560;
const JPEG_QUALITY = 0.9;

export function createImageProcessor(): ImageProcessor {
  return {
    async normalizeImage(imageUri, rotationDegrees) {
      // Decoding applies the EXIF orientation, which ML Kit does not handle reliably.
      const context = ImageManipulator.manipulate(imageUri, {
        maxWidth: MAX_IMAGE_SIDE_PX,
        maxHeight: MAX_IMAGE_SIDE_PX,
      });
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      return saveJpeg(context);
    },

    async cropImage(imageUri, { left, top, width, height }, outputSize) {
      const context = ImageManipulator.manipulate(imageUri);
      context.crop({ originX: left, originY: top, width, height }).resize(outputSize);
      return saveJpeg(context);
    },
  };
}

/** Also releases `context`, whose native bitmaps would otherwise wait for garbage collection. */
async function saveJpeg(context: ImageManipulatorContext): Promise<TemporaryImage> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
