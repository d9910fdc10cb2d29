import type { Worker } from 'tesseract.js';
import type { Recognizer } from '../../src/platform/Recognizer';
import tesseractAssets from './tesseractAssets.json';
import { toRecognizedLine } from './toRecognizedLine';

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    ...tesseractAssets,
    cacheMethod: 'none',
    // Without a handler, tesseract.js throws an uncaught error in addition to rejecting the job.
    errorHandler: console.warn,
  });
}

/** Reads images with tesseract.js, which is downloaded from the app's own server on first use. */
export function createTesseractRecognizer(): Recognizer {
  let workerPromise: Promise<Worker> | undefined;

  return {
    async recognizeLines(imageUri) {
      workerPromise ??= startWorker();
      const worker = await workerPromise;
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map(toRecognizedLine)
        .filter((line) => line.text !== '');
    },
  };
}
