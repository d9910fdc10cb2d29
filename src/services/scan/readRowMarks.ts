import { decodeGrayscaleJpeg } from '../../domain/scan/decodeGrayscaleJpeg';
import { detectMarks } from '../../domain/scan/detectMarks';
import type { PageLayout } from '../../domain/scan/PageLayout';
import { planMarkerCrop } from '../../domain/scan/planMarkerCrop';
import type { RowMark } from '../../domain/scan/RowMark';
import type { TemporaryImage } from '../../platform/ImageProcessor';
import type { ServiceContext } from '../ServiceContext';
import { deleteFileAfter } from './deleteFileAfter';

/** Reads each row's mark from the pixels of `image`. Resolves with no marks on failure, so Review still opens. */
export async function readRowMarks(
  context: ServiceContext,
  image: TemporaryImage,
  layout: PageLayout,
): Promise<RowMark[]> {
  const { imageProcessor, temporaryFiles, logError } = context;
  try {
    const crop = planMarkerCrop(layout, image);
    if (crop === null) return [];
    const { uri } = await imageProcessor.cropImage(image.uri, crop.region, crop.outputSize);
    const bytes = await deleteFileAfter(context, uri, () => temporaryFiles.readBytes(uri));
    const grayscaleImage = decodeGrayscaleJpeg(bytes);
    await yieldToEventLoop();
    const marks = detectMarks(layout, crop, grayscaleImage);
    await yieldToEventLoop();
    return marks;
  } catch (error) {
    logError(error);
    return [];
  }
}

/** Lets renders and a press on Cancel run between two long synchronous steps. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
