import { isReadingLegible } from '../../domain/review/isReadingLegible';
import { analyzePage } from '../../domain/scan/analyzePage';
import { buildChecklist } from '../../domain/scan/buildChecklist';
import type { Checklist } from '../../domain/scan/Checklist';
import type { TemporaryImage } from '../../platform/ImageProcessor';
import { rejectAfterTimeout, TimeoutError } from '../../platform/rejectAfterTimeout';
import type { ServiceContext } from '../ServiceContext';
import { deleteFileAfter } from './deleteFileAfter';
import { readRowMarks } from './readRowMarks';

export const RECOGNITION_TIMEOUT_MS = 30_000;

/** A phone held flat over a page cannot sense its orientation, so the text may be sideways. */
const ROTATIONS_DEGREES = [0, 90, 270, 180] as const;

export type RecognitionFailure = 'noText' | 'unreadableImage' | 'timedOut' | 'failed';

type RecognitionResult =
  { status: 'recognized'; checklist: Checklist } | { status: RecognitionFailure | 'cancelled' };

/**
 * Reads the photo at `photoUri` and deletes it, with every image derived from it. Never rejects.
 * `signal` takes effect between steps: ML Kit crashes on iOS when its input file disappears.
 */
export async function recognizeChecklist(
  context: ServiceContext,
  photoUri: string,
  signal: AbortSignal,
): Promise<RecognitionResult> {
  try {
    return await deleteFileAfter(context, photoUri, () => readEachRotation(context, photoUri, signal));
  } catch (error) {
    context.logError(error);
    return { status: error instanceof TimeoutError ? 'timedOut' : 'failed' };
  }
}

/** Stops at the first legible rotation. When there is none, the first that has any text is the result. */
async function readEachRotation(
  context: ServiceContext,
  photoUri: string,
  signal: AbortSignal,
): Promise<RecognitionResult> {
  let firstChecklist: Checklist | undefined;
  for (const rotationDegrees of ROTATIONS_DEGREES) {
    const image = await context.imageProcessor
      .normalizeImage(photoUri, rotationDegrees)
      .catch(context.logError);
    if (!image) return { status: 'unreadableImage' };

    const checklist = await deleteFileAfter(context, image.uri, () => readImage(context, image, signal));
    if (signal.aborted) return { status: 'cancelled' };
    if (isReadingLegible(checklist.lines, firstChecklist?.lines ?? [])) {
      return { status: 'recognized', checklist };
    }
    if (checklist.lines.length > 0) firstChecklist ??= checklist;
  }
  return firstChecklist ? { status: 'recognized', checklist: firstChecklist } : { status: 'noText' };
}

async function readImage(
  context: ServiceContext,
  image: TemporaryImage,
  signal: AbortSignal,
): Promise<Checklist> {
  const lines = await rejectAfterTimeout(
    context.recognizer.recognizeLines(image.uri),
    RECOGNITION_TIMEOUT_MS,
  );
  const layout = analyzePage(lines);
  return buildChecklist(layout, signal.aborted ? [] : await readRowMarks(context, image, layout));
}
